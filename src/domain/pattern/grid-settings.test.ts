import { resolveGridSettings, resolveWidth } from './grid-settings';

const LOOM = { stitch: 'loom', gridType: 'square', rowOffset: 'straight' };
const HEX_BRICK = { stitch: 'brick', gridType: 'hex', rowOffset: 'offset' };

test.each([
  [LOOM, { rowOffset: 'offset' }, { stitch: 'peyote', gridType: 'square', rowOffset: 'offset' }],
  [LOOM, { gridType: 'hex' }, { stitch: 'peyote', gridType: 'hex', rowOffset: 'offset' }],
  [LOOM, { stitch: 'netting' }, { stitch: 'netting', gridType: 'hex', rowOffset: 'offset' }],
  [HEX_BRICK, { gridType: 'square' }, { stitch: 'brick', gridType: 'square', rowOffset: 'offset' }],
  [HEX_BRICK, { stitch: 'peyote' }, { stitch: 'peyote', gridType: 'hex', rowOffset: 'offset' }],
  [HEX_BRICK, { rowOffset: 'straight' }, LOOM],
])('%j changed by %j gives the nearest valid combination', (current, change, expected) => {
  expect(resolveGridSettings(current, change)).toEqual(expected);
});

test('herringbone rounds its width up to an even number', () => {
  expect(resolveWidth('herringbone', 7)).toBe(8);
});
