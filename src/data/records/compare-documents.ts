import type { DocumentColumns } from './documents';

/** Ignores the order of keys, which the server does not preserve. */
function areValuesEqual(first: unknown, second: unknown): boolean {
  if (typeof first !== 'object' || typeof second !== 'object' || !first || !second) return first === second;
  if (Array.isArray(first) && Array.isArray(second)) {
    return first.length === second.length && first.every((item, index) => areValuesEqual(item, second[index]));
  }
  const secondValues = new Map(Object.entries(second));
  const entries = Object.entries(first);
  return (
    entries.length === secondValues.size &&
    entries.every(([key, value]) => areValuesEqual(value, secondValues.get(key)))
  );
}

export function areDocumentsEqual(first: DocumentColumns, { cells, fields }: DocumentColumns): boolean {
  if (cells && first.cells?.some((byte, index) => byte !== cells[index])) return false;
  return areValuesEqual(JSON.parse(first.fields), JSON.parse(fields));
}
