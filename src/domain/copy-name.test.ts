import { createCopyName } from './copy-name';

test('the first copy has no number', () => {
  expect(createCopyName('Cuff', ['Cuff'])).toBe('Cuff copy');
});

test('a copy of a copy takes the next unused number', () => {
  expect(createCopyName('Cuff copy', ['Cuff', 'Cuff copy', 'Cuff copy 2'])).toBe('Cuff copy 3');
});

test('a name of the maximum length is truncated between code points', () => {
  expect(createCopyName('🌺'.repeat(80), [])).toBe(`${'🌺'.repeat(75)} copy`);
});
