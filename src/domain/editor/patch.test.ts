import { serialize } from 'node:v8';

import { createPatch } from './patch';
import { createPattern } from '../pattern/create-pattern';
import { setSection, splitSection } from '../shape/sections';
import { createCustomSection } from '../testing/shape-rows';

const section = createCustomSection(0, Array(500).fill(' '.repeat(100).padEnd(500, '.')));
const pattern = createPattern({ width: 500, height: 500, sections: [section] });

test('a small change to a 500 × 500 mask takes under 1 kB of history', () => {
  const mask = [...section.mask].fill(false, 200, 220);
  expect(serialize(createPatch(pattern, setSection(pattern, { ...section, mask }))).length).toBeLessThan(1000);
});

test('splitting a 500 × 500 mask takes under 10 kB of history', () => {
  expect(serialize(createPatch(pattern, splitSection(pattern, section, 250))).length).toBeLessThan(10_000);
});
