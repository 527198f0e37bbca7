import type * as v from 'valibot';

import { formatNumber } from '../text';
import { SCHEMA_VERSION } from './file-schema';

const MESSAGES_BY_TYPE: Record<string, string> = {
  string: 'Expected text.',
  number: 'Expected a number.',
  integer: 'Expected a whole number.',
  object: 'Expected a group of fields in { }.',
};

/** Formats the path of `issue` as in "pattern.sections[0].width". JSON that is no object lacks the first field. */
export function formatIssuePath({ path }: v.GenericIssue): string {
  if (!path) return 'schemaVersion';
  return path
    .map(({ key }) => (typeof key === 'number' ? `[${key}]` : `.${key}`))
    .join('')
    .slice(1);
}

/** Words a schema violation for the user. */
export function describeIssue({ type, input, expected, requirement, message, path }: v.GenericIssue): string {
  if (!path || input === undefined) return 'This field is missing.';
  if (path[0].key === 'schemaVersion' && typeof input === 'number' && input > SCHEMA_VERSION) {
    return 'This file comes from a newer Picot. Update the app, then import it again.';
  }
  switch (type) {
    case 'literal':
      return `Expected the number ${expected}.`;
    case 'picklist':
      return `Expected one of ${expected?.match(/\w+/g)?.join(', ')}.`;
    case 'max_value':
      return `Expected at most ${formatNumber(Number(requirement))}.`;
    case 'min_value':
      return `Expected at least ${formatNumber(Number(requirement))}.`;
    case 'gt_value':
      return `Expected more than ${formatNumber(Number(requirement))}.`;
    default:
      return MESSAGES_BY_TYPE[type] ?? message;
  }
}
