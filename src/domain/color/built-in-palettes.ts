import { BEAD_SHADES, type BeadShadeName } from './bead-shades';
import { buildColors } from './color-list';
import { DEFAULT_PALETTE } from './default-palette';
import type { BuiltInPalette, Color } from './types';

function buildShadeColors(...names: BeadShadeName[]): Color[] {
  return buildColors(names.map((name) => [name, BEAD_SHADES[name]]));
}

/** Every bead shade, skin tones and neutrals included. */
export const PHOTO_PALETTE: BuiltInPalette = {
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Bead shades',
  colors: buildColors(Object.entries(BEAD_SHADES)),
};

/** Patterns store these ids as `paletteId`, so an id never changes. */
export const BUILT_IN_PALETTES: readonly BuiltInPalette[] = [
  DEFAULT_PALETTE,
  {
    id: '00000000-0000-4000-8000-000000000003',
    name: 'Desert',
    colors: buildShadeColors('Navy', 'Teal', 'Sea glass', 'Cream', 'Gold', 'Coral', 'Brick', 'Chocolate'),
  },
  {
    id: '00000000-0000-4000-8000-000000000004',
    name: 'Shoreline',
    colors: buildShadeColors('Prussian blue', 'Petrol', 'Peacock', 'Turquoise', 'Seafoam', 'White', 'Sand', 'Fawn'),
  },
  {
    id: '00000000-0000-4000-8000-000000000005',
    name: 'Orchard',
    colors: buildShadeColors('Eggplant', 'Plum', 'Raspberry', 'Coral', 'Salmon', 'Blush', 'Ivory', 'Gold'),
  },
  {
    id: '00000000-0000-4000-8000-000000000006',
    name: 'Woodland',
    colors: buildShadeColors('Pine', 'Moss', 'Avocado', 'Sage', 'Cream', 'Amber', 'Rust', 'Espresso'),
  },
  {
    id: '00000000-0000-4000-8000-000000000007',
    name: 'Folk',
    colors: buildShadeColors('Black', 'Red', 'White', 'Emerald', 'Marigold', 'Garnet', 'Orange', 'Cobalt'),
  },
  {
    id: '00000000-0000-4000-8000-000000000008',
    name: 'Sorbet',
    colors: buildShadeColors('Pink', 'Peach', 'Butter', 'Pistachio', 'Aqua', 'Periwinkle', 'Wisteria', 'White'),
  },
  {
    id: '00000000-0000-4000-8000-000000000009',
    name: 'Art deco',
    colors: buildShadeColors('Black', 'Gold', 'Ivory', 'Deep teal', 'Jade', 'Silver', 'Gunmetal', 'Bronze'),
  },
  {
    id: '00000000-0000-4000-8000-000000000010',
    name: 'Sunset',
    colors: buildShadeColors('Indigo', 'Purple', 'Magenta', 'Cherry', 'Orange', 'Marigold', 'Yellow', 'Vanilla'),
  },
  PHOTO_PALETTE,
];

export function findBuiltInPalette(id: string): BuiltInPalette | undefined {
  return BUILT_IN_PALETTES.find((palette) => palette.id === id);
}
