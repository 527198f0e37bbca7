import * as v from 'valibot';

export function parseOrNull<Output>(schema: v.GenericSchema<unknown, Output>, input: unknown): Output | null {
  const result = v.safeParse(schema, input);
  return result.success ? result.output : null;
}

/** Returns the message of the first rule that `input` violates. */
export function findErrorMessage(schema: v.GenericSchema, input: unknown): string | undefined {
  return v.safeParse(schema, input).issues?.[0].message;
}
