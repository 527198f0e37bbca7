import type { z } from 'zod';

import { formatNumber } from '../text';
import { SCHEMA_VERSION } from './file-schema';

const TYPE_LABELS: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  object: 'a group of fields in { }',
};

/** Words a schema violation for the user. `issue` must come from a parse with `reportInput`. */
export function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.input === undefined) return 'This field is missing.';
  if (issue.path[0] === 'schemaVersion' && typeof issue.input === 'number' && issue.input > SCHEMA_VERSION) {
    return 'This file comes from a newer Picot. Update the app, then import it again.';
  }
  switch (issue.code) {
    case 'invalid_type':
      return `Expected ${TYPE_LABELS[issue.expected] ?? issue.expected}.`;
    case 'invalid_value':
      return `Expected ${issue.values.length > 1 ? 'one of' : 'the number'} ${issue.values.join(', ')}.`;
    case 'too_big':
      return `Expected at most ${formatNumber(Number(issue.maximum))}.`;
    case 'too_small':
      if (issue.origin === 'string') return issue.message;
      return `Expected ${issue.inclusive ? 'at least' : 'more than'} ${formatNumber(Number(issue.minimum))}.`;
    default:
      return issue.message;
  }
}
