import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/screen/screen';
import { ScreenHeader } from '@/components/screen/screen-header';
import { CONTROLS_COLUMN_WIDTH } from '@/components/screen/split-layout';
import { SegmentedControl } from '@/components/segmented-control';
import { useWindowClass } from '@/components/use-window-class';
import type { Pattern } from '@/domain/pattern/types';
import { SPACING } from '@/lib/theme';

import { JsonExport } from './json-export';
import { PdfExport } from './pdf-export';
import { PngExport } from './png-export';
import { updateExportSettings, useExportSettings } from '../store';

const FORMAT_OPTIONS = [
  { value: 'PDF', label: 'PDF' },
  { value: 'PNG', label: 'PNG' },
  { value: 'JSON', label: 'JSON' },
] as const;

export function ExportScreen({ pattern }: { pattern: Pattern }): ReactNode {
  const hasSidePanel = useWindowClass().isLandscape;
  const format = useExportSettings((settings) => settings.format);
  const formatControl = (
    <SegmentedControl
      label="Format"
      options={FORMAT_OPTIONS}
      value={format}
      onChange={(value) => updateExportSettings({ format: value })}
      style={hasSidePanel ? styles.formatInHeader : styles.format}
    />
  );
  return (
    <Screen width={hasSidePanel ? 'wide' : 'form'}>
      <ScreenHeader title="Export" subtitle={pattern.name}>
        {hasSidePanel && formatControl}
      </ScreenHeader>
      {!hasSidePanel && formatControl}
      {format === 'PDF' && <PdfExport pattern={pattern} />}
      {format === 'PNG' && <PngExport pattern={pattern} />}
      {format === 'JSON' && <JsonExport pattern={pattern} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  format: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.small },
  formatInHeader: { width: CONTROLS_COLUMN_WIDTH - 2 * SPACING.gutter },
});
