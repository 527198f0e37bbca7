import { screen } from '@testing-library/react-native';

import { countRecords, listRecords } from '@/data/records/read-records';
import { BUILT_IN_PALETTES } from '@/domain/color/built-in-palettes';
import { countBeads } from '@/domain/pattern/count-beads';
import type { Plan } from '@/domain/plans/limits';
import { createDesignPattern } from '@/domain/presets/designs';
import { formatRows, parseRows } from '@/domain/testing/pattern-rows';

import { enterText } from '../../../test/enter-text';
import { setPhoneWindow } from '../../../test/phone-window';
import { createTestApp, pressControl } from '../../../test/test-app';

async function openForm({ plan = 'pro' as Plan, query = '', existingNames = [] } = {}) {
  setPhoneWindow();
  const app = await createTestApp({ plan });
  for (const name of existingNames) await app.seedPattern(parseRows(['A'], { name }));
  app.setOnline(false);
  await app.renderRoute(`/new-pattern${query}`);
  await screen.findByRole('heading', { name: 'New pattern' });
  return app;
}

/** Presses Create, waits for the editor, and returns the stored pattern. */
async function submitForm(app) {
  await pressControl('Create pattern');
  await screen.findByRole('img', { name: /^Chart/ });
  const [record] = await listRecords(app.database, 'pattern');
  return record.document;
}

describe('presets and designs', () => {
  test('the default is a blank bracelet', async () => {
    const pattern = await submitForm(await openForm());
    expect(pattern).toMatchObject({ name: 'Bracelet 1', pieceType: 'bracelet', stitch: 'loom', width: 11, height: 96 });
    expect(countBeads(pattern).size).toBe(0);
  });

  test('a preset brings its stitch, size and beads', async () => {
    const app = await openForm();
    await enterText('Width', '8');
    await pressControl('Collar', 'radio');
    expect(await submitForm(app)).toMatchObject({
      stitch: 'netting',
      width: 97,
      height: 15,
      beadShape: 'round',
      defaultBeadSize: '6/0',
    });
  });

  test('another design of the preset can be chosen', async () => {
    const app = await openForm();
    await pressControl('Design', 'radio');
    await pressControl('Wild rose', 'radio');
    expect(formatRows(await submitForm(app))).toEqual(formatRows(createDesignPattern('wild-rose')));
  });

  test('a link preselects a design', async () => {
    const pattern = await submitForm(await openForm({ query: '?design=lucky-eye' }));
    expect(formatRows(pattern)).toEqual(formatRows(createDesignPattern('lucky-eye')));
  });

  test('a link with an unknown design starts blank', async () => {
    await openForm({ query: '?design=tiara' });
    expect(screen.getByRole('radio', { name: 'Blank' })).toBeChecked();
  });

  test('a design keeps the size that was entered before it', async () => {
    const app = await openForm();
    await enterText('Height', '60');
    await pressControl('Design', 'radio');
    expect(await submitForm(app)).toMatchObject({ name: 'Desert cuff', height: 60 });
  });

  test('a wrist length sets the height', async () => {
    await openForm();
    await pressControl('18.0 cm', 'radio');
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('106');
  });

  test('a wrist length replaces a height that is being typed', async () => {
    await openForm();
    await enterText('Height', '60');
    await pressControl('15.0 cm', 'radio');
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('88');
  });

  test('tapered ends become two sections', async () => {
    const app = await openForm();
    await pressControl('Tapered ends', 'switch');
    expect((await submitForm(app)).sections.map((section) => section.shape)).toEqual(['taper', 'taper']);
  });
});

describe('the name', () => {
  test('is numbered after the existing patterns', async () => {
    await openForm({ existingNames: ['Bracelet 1'] });
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bracelet 2');
  });

  test('stays as typed when the preset changes', async () => {
    const app = await openForm();
    await enterText('Name', '  Для  мами ');
    await pressControl('Bag', 'radio');
    expect((await submitForm(app)).name).toBe('Для мами');
  });

  test('cannot be empty', async () => {
    const app = await openForm();
    await enterText('Name', ' ');
    await pressControl('Create pattern');
    expect(await screen.findByText('This can’t be empty.')).toBeOnTheScreen();
    expect(await countRecords(app.database, 'pattern')).toBe(0);
  });

  test('is not lost to Back without a question', async () => {
    await openForm();
    await enterText('Name', 'Birthday cuff');
    await pressControl('Back');
    await pressControl('Stay');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Birthday cuff');
  });
});

describe('settings', () => {
  test('the finished size follows the width and the height', async () => {
    await openForm();
    await enterText('Width', '8');
    await enterText('Height', '60');
    expect(screen.getByText('About 1.1 × 10.2 cm')).toBeOnTheScreen();
  });

  test.each(['0', '501', '2.5', 'ten', ''])('a width of "%s" is refused beside its field', async (text) => {
    const app = await openForm();
    await enterText('Width', text);
    await pressControl('Create pattern');
    expect(screen.getByText('Enter a whole number from 1 to 500.')).toBeOnTheScreen();
    expect(await countRecords(app.database, 'pattern')).toBe(0);
  });

  test('herringbone says that an odd width is rounded up', async () => {
    const app = await openForm();
    await pressControl('Stitch: Loom');
    await pressControl('Herringbone', 'radio');
    expect(screen.getByText(/in pairs as 12 beads/)).toBeOnTheScreen();
    expect((await submitForm(app)).width).toBe(12);
  });

  test('a hex grid changes the stitch and the rows to match', async () => {
    const app = await openForm();
    await pressControl('Hex', 'radio');
    expect(await submitForm(app)).toMatchObject({ stitch: 'peyote', gridType: 'hex', rowOffset: 'offset' });
  });

  test('a bead shape offers its own sizes', async () => {
    const app = await openForm();
    await pressControl('Bead shape: Cylinder');
    await pressControl('Cube', 'radio');
    await pressControl('Bead size: 3mm');
    await pressControl('4mm', 'radio');
    expect(await submitForm(app)).toMatchObject({ beadShape: 'cube', defaultBeadSize: '4mm' });
  });

  test('a blank pattern takes the colors of the chosen palette', async () => {
    const { id, name, colors } = BUILT_IN_PALETTES[1];
    const app = await openForm();
    await pressControl('Palette: Basics');
    await pressControl(name);
    expect(await submitForm(app)).toMatchObject({ paletteId: id, colors });
  });
});

describe('creating', () => {
  test('the Free plan’s size limit shows before Create is pressed', async () => {
    await openForm({ plan: 'free' });
    await enterText('Height', '101');
    expect(screen.getByText('The Free plan goes up to 100 × 100 beads.')).toBeOnTheScreen();
  });

  test('a sixth pattern on the Free plan is refused', async () => {
    const app = await openForm({ plan: 'free', existingNames: ['A', 'B', 'C', 'D', 'E'] });
    await pressControl('Create pattern');
    expect(await screen.findByText('Room for more patterns')).toBeOnTheScreen();
    expect(await countRecords(app.database, 'pattern')).toBe(5);
  });

  test('a failed save is shown and keeps the form', async () => {
    const app = await openForm();
    await enterText('Name', 'Birthday cuff');
    jest.spyOn(app.connection, 'executeStatement').mockRejectedValue(new Error('database or disk is full'));
    await pressControl('Create pattern');
    expect(await screen.findByText('The pattern wasn’t saved')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Birthday cuff', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
