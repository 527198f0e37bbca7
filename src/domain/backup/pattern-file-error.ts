/** A fault in a backup file. Its message is shown to the user, and starts with the path of the field if it has one. */
export class PatternFileError extends Error {
  override readonly name = 'PatternFileError';

  constructor(field: string | null, problem: string) {
    super(field ? `${field}: ${problem}` : problem);
  }
}
