import { findRecord } from '@/data/records/read-records';
import type { Pattern } from '@/domain/pattern/types';
import type { Position } from '@/domain/testing/editor-driver';
import { formatRows } from '@/domain/testing/pattern-rows';
import { AUTOSAVE_DELAY_MS } from '@/features/editor/session/autosave';
import { useEditorPreferences } from '@/features/editor/store';

import { CANVAS_SIZE, layOutCanvas, performTouch } from './canvas-touch';
import { getInitialCellPoint } from './chart-points';
import { setPhoneWindow } from './phone-window';
import { advanceTime, createTestApp } from './test-app';

/** Opens `pattern` in the phone editor, offline. */
export async function openTestEditor(pattern: Pattern, appOptions?: Parameters<typeof createTestApp>[0]) {
  setPhoneWindow();
  useEditorPreferences.setState({ hasSymbols: false, isFingerPanning: false, hasSeenHint: false });
  const app = await createTestApp(appOptions);
  const patternId = await app.seedPattern(pattern);
  app.setOnline(false);
  await app.renderRoute(`/pattern/${patternId}`);
  await layOutCanvas(/^Chart/);

  const getCellPoint = (position: Position) => getInitialCellPoint(pattern, CANVAS_SIZE, position);
  const readStoredPattern = async () => (await findRecord(app.database, 'pattern', patternId)).document;
  const readAutosavedPattern = async () => {
    await advanceTime(AUTOSAVE_DELAY_MS);
    return readStoredPattern();
  };
  return {
    app,
    patternId,
    getCellPoint,
    touchCells: (...positions: Position[]) => performTouch(positions.map((position) => [getCellPoint(position)])),
    readAutosavedPattern,
    readStoredRows: async () => formatRows(await readStoredPattern()),
    readAutosavedRows: async () => formatRows(await readAutosavedPattern()),
  };
}
