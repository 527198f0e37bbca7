import * as fc from 'fast-check';

import { convertHexToHsv, convertHsvToHex } from './hsv';

test('every hex survives the conversion to HSV and back', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^#[0-9A-F]{6}$/), (hex) => {
      expect(convertHsvToHex(convertHexToHsv(hex))).toBe(hex);
    }),
  );
});

test('the end of the hue range is red again', () => {
  expect(convertHsvToHex({ hue: 1, saturation: 1, value: 1 })).toBe('#FF0000');
});

test('a gray takes the fallback hue', () => {
  expect(convertHexToHsv('#808080', 0.4).hue).toBe(0.4);
});
