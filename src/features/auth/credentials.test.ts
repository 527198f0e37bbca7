import * as v from 'valibot';

import { newPasswordSchema, parseCodeInput } from './credentials';

test.each([
  ['spaces', ' 1234 5678 '],
  ['a hyphen', '1234-5678'],
  ['invisible characters', '\u200b1234\u00a05678\n'],
  ['full-width digits', '１２３４５６７８'],
  ['the text of the e-mail', '9:41 Your Picot sign-in code is 12345678 It works once, for the next 10 minutes.'],
])('a code pasted with %s is read', (_, text) => {
  expect(parseCodeInput(text, '')).toBe('12345678');
});

test('a pasted code replaces the digits typed before it', () => {
  expect(parseCodeInput('991234 5678', '99')).toBe('12345678');
});

test('a code that replaces a selection starting with the same digits is read whole', () => {
  expect(parseCodeInput('12345678', '12')).toBe('12345678');
});

test('a ninth typed digit is ignored', () => {
  expect(parseCodeInput('123456789', '12345678')).toBe('12345678');
});

test('a password keeps its spaces', () => {
  expect(v.parse(newPasswordSchema, ' seed beads ')).toBe(' seed beads ');
});

test('the length of a password is counted in code points', () => {
  expect(v.is(newPasswordSchema, '🌺🌺🌺🌺')).toBe(false);
});
