import * as v from 'valibot';

import { parseOrNull } from '../validation';
import { brandingFormSchema } from './branding-schema';

function parseLink(link: string) {
  return parseOrNull(brandingFormSchema, { signature: '', link })?.link;
}

test.each(['', 'https://example.com', 'Http://example.com/shop?a=1'])('the link "%s" is accepted', (link) => {
  expect(parseLink(link)).toBe(link);
});

test('a pasted link loses the white space around it', () => {
  expect(parseLink(' https://example.com\n')).toBe('https://example.com');
});

test.each(['example.com', 'ftp://example.com', 'https://', 'https://my shop'])('the link "%s" is refused', (link) => {
  expect(parseLink(link)).toBeUndefined();
});

test.each([
  ['signature', 'x'.repeat(121)],
  ['link', 'https://'.padEnd(201, 'x')],
])('a %s longer than the server stores is refused', (field, value) => {
  expect(v.is(brandingFormSchema, { signature: '', link: '', [field]: value })).toBe(false);
});
