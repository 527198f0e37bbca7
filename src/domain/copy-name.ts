import { MAX_NAME_LENGTH } from './pattern/types';
import { truncateText } from './text';

/** Returns the first of "<name> copy", "<name> copy 2", … that is not in `existingNames`. */
export function createCopyName(name: string, existingNames: readonly string[]): string {
  const baseName = name.replace(/ copy( \d+)?$/, '');
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const copyName = truncateText(baseName, MAX_NAME_LENGTH - suffix.length).trimEnd() + suffix;
    if (!existingNames.includes(copyName)) return copyName;
  }
}
