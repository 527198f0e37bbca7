import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/card';
import { applyStitchSettings, type StitchSettings } from '@/domain/shape/stitch-settings';
import { BeadShapeRow, BeadSizeRow, GridTypeRow, RowOffsetRow, StitchRow } from '@/features/new-pattern';

import { EditPage, type PageProps } from './edit-page';
import { usePublishCanvasState } from '../canvas/canvas-state';
import { CELL_SIZES, useFitViewport } from '../canvas/use-fit-viewport';
import { usePendingValues } from '../use-pending-values';

export function StitchPage(props: PageProps): ReactNode {
  const { editor, controller, pattern } = props;
  const [settings, changeSettings] = usePendingValues<StitchSettings>(editor, () => pattern);
  const result = useMemo(() => applyStitchSettings(pattern, settings), [pattern, settings]);
  usePublishCanvasState({});
  useFitViewport(editor, controller, { minCellSize: CELL_SIZES.tappable });

  return (
    <EditPage {...props} title="Stitch and beads" result={result}>
      <View>
        <StitchRow settings={settings} onChange={changeSettings} />
        <Divider />
        <BeadShapeRow settings={settings} onChange={changeSettings} />
        <Divider />
        <BeadSizeRow settings={settings} onChange={changeSettings} />
        <Divider />
        <RowOffsetRow settings={settings} onChange={changeSettings} />
        <Divider />
        <GridTypeRow settings={settings} onChange={changeSettings} />
      </View>
    </EditPage>
  );
}
