import { buildColors } from '../../color/color-list';
import type { Color } from '../../color/types';

/** A name means the same shade in every design. */
const HEX_BY_NAME = {
  Apricot: '#F3A66B',
  Blush: '#F0B3AE',
  Chestnut: '#6B3A22',
  Cobalt: '#1F4FA8',
  Coral: '#E65F3E',
  Cornflower: '#6C9BD9',
  Emerald: '#0F6148',
  Garnet: '#7D1626',
  Gold: '#DDA83A',
  'Ice blue': '#BFDDEE',
  Ivory: '#F5ECD7',
  Jade: '#3FA47E',
  Jet: '#1D1B1E',
  'Leaf green': '#55883F',
  Lemon: '#F8D848',
  Lilac: '#B79BD1',
  Marigold: '#EBA72C',
  Midnight: '#1F2F55',
  Pearl: '#FBF8F1',
  Plum: '#772A55',
  Poppy: '#C81E28',
  Rose: '#D9587A',
  'Sea glass': '#9FD3C1',
  Teal: '#1C7F7D',
  Terracotta: '#B8502F',
  Turquoise: '#35B6BC',
  Violet: '#5B3F8F',
};

export type DesignColorName = keyof typeof HEX_BY_NAME;

export function buildDesignColors(names: readonly DesignColorName[]): Color[] {
  return buildColors(names.map((name) => [name, HEX_BY_NAME[name]]));
}
