export const SHADES_PER_RAMP = 5;

/** Common seed bead shades by name, in ramps of `SHADES_PER_RAMP` from light to dark. They match no maker's range. */
export const BEAD_SHADES = {
  'Shell pink': '#F9D9D2',
  Salmon: '#F29A8A',
  Poppy: '#E8362B',
  Red: '#C4262E',
  Garnet: '#741B24',

  Blush: '#F6D0D0',
  Watermelon: '#F06A73',
  Cherry: '#D11F45',
  Ruby: '#A3162F',
  Burgundy: '#56182A',

  Peach: '#FAD3B8',
  Melon: '#F59B72',
  Coral: '#E4583A',
  Brick: '#A93B28',
  Mahogany: '#5E271E',

  Apricot: '#FBC58F',
  Tangerine: '#F7962E',
  Orange: '#EA7430',
  Terracotta: '#C2623C',
  Rust: '#93431D',

  Vanilla: '#F9EBB8',
  Honey: '#F0C566',
  Marigold: '#F2AC1D',
  Gold: '#DDA32F',
  Ochre: '#AD7A22',

  Butter: '#FBF0A0',
  Lemon: '#F7EA48',
  Yellow: '#F5D33F',
  Mustard: '#C6A62C',
  'Antique brass': '#84702E',

  Celery: '#E1E8B4',
  Chartreuse: '#C3D63F',
  Avocado: '#93A03F',
  Olive: '#6B702E',
  'Dark olive': '#3E4322',

  Pistachio: '#C5E2A8',
  Lime: '#8CCB4A',
  Grass: '#56A636',
  Green: '#3C8A48',
  Forest: '#22502E',

  Mint: '#CBEEDA',
  Spearmint: '#7DD6A6',
  Jade: '#2FAA7A',
  Emerald: '#0F7A52',
  Pine: '#123D31',

  'Pale sage': '#D8DFCE',
  Sage: '#A9B99C',
  Eucalyptus: '#7C9A86',
  Moss: '#5B7350',
  Spruce: '#37524A',

  Seafoam: '#D3EEE8',
  'Sea glass': '#9CCFBD',
  Lagoon: '#2BA69C',
  Teal: '#1F7F7C',
  'Deep teal': '#124D52',

  'Ice blue': '#D8F0F5',
  Aqua: '#93DEE6',
  Turquoise: '#52C0C4',
  Peacock: '#138BA8',
  Petrol: '#165A73',

  'Powder blue': '#C6DFF3',
  'Sky blue': '#86C1EB',
  Azure: '#3A9BDC',
  'Capri blue': '#1675BC',
  'Prussian blue': '#153F68',

  Periwinkle: '#B4C0F0',
  Cornflower: '#7193E0',
  Blue: '#2457A6',
  Cobalt: '#1B32BE',
  Navy: '#1F2F52',

  Mist: '#CFD8E0',
  'Dusty blue': '#9BB0C4',
  Denim: '#5B7FA3',
  'Slate blue': '#455A75',
  Midnight: '#141B33',

  Lavender: '#D9CFF0',
  Wisteria: '#AE9BDD',
  Iris: '#7E68C8',
  Violet: '#5632A6',
  Indigo: '#2F2363',

  Lilac: '#E4C9E8',
  Orchid: '#C78AD1',
  Amethyst: '#9A5CB4',
  Purple: '#6E3F94',
  Eggplant: '#3D1E45',

  'Cotton candy': '#F9CDE4',
  Bubblegum: '#F28CC0',
  Fuchsia: '#D93A9A',
  Magenta: '#A82478',
  Plum: '#722A55',

  'Petal pink': '#FBE3E6',
  Pink: '#EE9DB2',
  Rose: '#E0658A',
  Raspberry: '#BC2A5E',
  Wine: '#7C1F3E',

  'Tea rose': '#E8C4C0',
  'Dusty rose': '#CF9A9C',
  Mauve: '#A87C90',
  Rosewood: '#96585C',
  Raisin: '#57394A',

  Porcelain: '#FBE8DC',
  Bisque: '#F3CFB6',
  'Rose beige': '#E2B098',
  Clay: '#C98F76',
  Sienna: '#A3664C',

  Almond: '#F0DABD',
  Wheat: '#E3BF94',
  Tan: '#CFA172',
  Caramel: '#B57F4E',
  Cinnamon: '#935B33',

  Fawn: '#B99B82',
  Hazelnut: '#9A765B',
  Mocha: '#7D5A47',
  Cocoa: '#5C3E32',
  Espresso: '#35231C',

  Amber: '#D98A2B',
  Copper: '#B86B35',
  Bronze: '#8A6532',
  Brown: '#70462B',
  Chocolate: '#4B2C1B',

  Ivory: '#F8F1DF',
  Cream: '#F0E4C8',
  Sand: '#D8C7A0',
  Khaki: '#B0A275',
  Umber: '#5F5238',

  Linen: '#E9E2D8',
  Oyster: '#CBC2B6',
  Stone: '#A69C90',
  Taupe: '#7F746A',
  Peat: '#4A433D',

  White: '#FAF8F2',
  'Pearl gray': '#E0E0E0',
  Silver: '#C0C2C6',
  Gray: '#97999E',
  Pewter: '#797B7E',

  Steel: '#84929E',
  Slate: '#606A73',
  Gunmetal: '#4C4E53',
  Charcoal: '#333437',
  Black: '#1C1B1D',
} as const;

export type BeadShadeName = keyof typeof BEAD_SHADES;
