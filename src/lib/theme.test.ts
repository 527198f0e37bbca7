import { wcagContrast } from 'culori';

import { THEMES } from './theme';

const TEXT_TOKENS = ['text', 'textMuted', 'accentText', 'success', 'warning', 'danger', 'info'];
const CASES = Object.keys(THEMES).flatMap((scheme) =>
  ['background', 'surface', 'surfaceMuted', 'accentMuted'].map((background) => [scheme, background]),
);

test.each(CASES)('every %s text color reaches 4.5:1 on %s', (scheme, background) => {
  const { colors } = THEMES[scheme];
  expect(TEXT_TOKENS.filter((token) => wcagContrast(colors[token], colors[background]) < 4.5)).toEqual([]);
});
