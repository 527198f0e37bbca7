import * as fc from 'fast-check';

import { createFileName } from './file-name';

test.each([
  ['Desert cuff', 'Desert cuff.pdf'],
  ['Гердан «Річка» 夏', 'Гердан Річка 夏.pdf'],
  ['Mom’s 50% cuff: 11/0?', 'Moms 50 cuff 11 0.pdf'],
  ['../../notes', 'notes.pdf'],
  ['❤️', 'Pattern.pdf'],
  ['con', 'con pattern.pdf'],
])('"%s" is saved as "%s"', (name, expected) => {
  expect(createFileName(name, '.pdf')).toBe(expected);
});

test('no name gives a reserved character or a hidden file', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (name) => {
      expect(createFileName(name, '.pdf')).not.toMatch(/^[. -]|[/\\:*?"<>|%#[\]\p{C}]/u);
    }),
  );
});

test('the longest name fits 255 bytes', () => {
  expect(Buffer.byteLength(createFileName('𠮷'.repeat(80), ' pages 401-430.pdf'))).toBeLessThanOrEqual(255);
});
