import { formatStepLabel } from './step-labels';
import { formatStepNote } from './step-note';
import { buildWeaveSteps } from './weave-steps';
import { createDesignPattern } from '../presets/designs';

const diamond = createDesignPattern('jade-diamond');
const steps = buildWeaveSteps(diamond);

test('a brick diamond has notes only where the thread moves to another bead', () => {
  const labels = steps.filter((step) => formatStepNote(diamond, steps, step)).map(formatStepLabel);
  expect(labels).toEqual(['Row 12', 'Pendant strand']);
});

test('a loop names the beads at both of its ends', () => {
  expect(formatStepNote(diamond, steps, steps.at(-1))).toBe('Start at bead 1 of row 11. End at bead 3 of row 11.');
});

test('a dangle has a free end', () => {
  const pattern = { ...diamond, pendantAnchors: { start: { row: 22, column: 6 }, end: null } };
  expect(formatStepNote(pattern, steps, steps.at(-1))).toBe('Start at bead 1 of row 23. The end hangs free.');
});
