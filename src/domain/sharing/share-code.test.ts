import * as fc from 'fast-check';
import * as v from 'valibot';

import { findErrorMessage } from '../validation';
import { formatShareCode, generateShareCode, shareCodeSchema } from './share-code';

function createByteSource(bytes: Iterator<number>) {
  return (byteCount: number) => Uint8Array.from({ length: byteCount }, () => bytes.next().value);
}

test('any random bytes give a valid code', () => {
  fc.assert(
    fc.property(fc.infiniteStream(fc.nat(255)), (bytes) => {
      const code = generateShareCode(createByteSource(bytes));
      expect(v.parse(shareCodeSchema, code)).toBe(code);
    }),
  );
});

test('bytes that would favor some characters are discarded', () => {
  const bytes = [248, 0, 1, 2, 255, 3, 4, 5, 6, 247];
  expect(generateShareCode(createByteSource(bytes.values()))).toBe('2345678Z');
});

test.each([
  'k7mq2xwd',
  ' K7MQ 2XWD\n',
  formatShareCode('K7MQ2XWD'),
  'k7mq–2xwd\u200b',
  'https://picot.test/s/K7MQ2XWD',
  'https://picot.test/s/k7mq2xwd/weave?source=mail',
  'picot://s/K7MQ2XWD',
  'Have a look: https://picot.test/s/K7MQ2XWD.',
])('%j is read as K7MQ2XWD', (text) => {
  expect(v.parse(shareCodeSchema, text)).toBe('K7MQ2XWD');
});

test.each([
  [' ', 'Enter the code, or paste the link.'],
  ['K7MQ2XW', 'A code has 8 letters and digits.'],
  ['K7MQ2XW?', 'A code has only the letters A to Z and digits.'],
  ['K7MO2XWD', 'Codes never contain 0, O, 1, I or L. Check those characters.'],
])('%j is refused with its cause', (text, expectedMessage) => {
  expect(findErrorMessage(shareCodeSchema, text)).toBe(expectedMessage);
});
