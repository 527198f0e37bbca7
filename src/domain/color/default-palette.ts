import { buildColors } from './color-list';
import type { BuiltInPalette } from './types';

export const DEFAULT_PALETTE: BuiltInPalette = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Basics',
  colors: buildColors([
    ['Red', '#C4262E'],
    ['Blue', '#2457A6'],
    ['White', '#FAF8F2'],
    ['Black', '#1C1B1D'],
    ['Gold', '#DDA32F'],
    ['Teal', '#1F7F7C'],
    ['Cream', '#F0E4C8'],
    ['Orange', '#EA7430'],
    ['Yellow', '#F5D33F'],
    ['Green', '#3C8A48'],
    ['Turquoise', '#52C0C4'],
    ['Navy', '#1F2F52'],
    ['Purple', '#6E3F94'],
    ['Pink', '#EE9DB2'],
    ['Brown', '#70462B'],
    ['Gray', '#97999E'],
  ]),
};
