import { applyStitchSettings, type StitchSettings } from './stitch-settings';
import { resolveGridSettings } from '../pattern/grid-settings';
import type { Stitch } from '../pattern/types';
import { addStrandBead, changeStrandBeads } from '../pendant/strand-edits';
import { parseRows } from '../testing/pattern-rows';
import { formatShape } from '../testing/shape-rows';

const BODY = parseRows(['ABC']);
const PENDANT = changeStrandBeads(addStrandBead(addStrandBead(BODY, 'end', 1), 'end', 1), [1], { size: '8/0' });

function changeStitch(stitch: Stitch) {
  return applyStitchSettings(BODY, { ...BODY, ...resolveGridSettings(BODY, { stitch }) });
}

function listStrandSizes(change: Partial<StitchSettings>) {
  return applyStitchSettings(PENDANT, { ...PENDANT, ...change }).pendantBeads.map((bead) => bead.size);
}

test('herringbone adds a column to an odd width', () => {
  expect(formatShape(changeStitch('herringbone'))).toEqual(['ABC.']);
});

test('netting removes the beads in its openings', () => {
  expect(formatShape(changeStitch('netting'))).toEqual(['A C']);
});

test('only strand beads of the body’s size follow a new bead size', () => {
  expect(listStrandSizes({ defaultBeadSize: '15/0' })).toEqual(['15/0', '8/0']);
});

test('a larger strand bead stays larger in a new bead shape', () => {
  expect(listStrandSizes({ beadShape: 'cube', defaultBeadSize: '3mm' })).toEqual(['3mm', '4mm']);
});
