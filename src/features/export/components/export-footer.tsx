import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import type { IconComponent } from '@/components/icon';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { ScreenFooter } from '@/components/screen/screen-footer';
import { Text } from '@/components/text';
import { SIZE, SPACING } from '@/lib/theme';

import { type ExportSettings, useExportSettings } from '../store';
import { type RunExport, useExportTask } from '../use-export-task';

/** The rest of the bar stands for encoding or printing, which report no progress. */
const DRAWING_PROGRESS = 0.9;

function describeAction(format: ExportSettings['format']): { label: string; icon: IconComponent } {
  if (Platform.OS !== 'web') return { label: `Export ${format}`, icon: Share };
  return format === 'PDF'
    ? { label: 'Print or save PDF', icon: Printer }
    : { label: `Download ${format}`, icon: Download };
}

export function ExportFooter({ runExport }: { runExport: RunExport | null }): ReactNode {
  const format = useExportSettings((settings) => settings.format);
  const { state, startExport, cancelExport } = useExportTask();
  if (state.status === 'running') {
    return (
      <ScreenFooter>
        <View style={styles.progressRow}>
          <View style={styles.progress}>
            <Text role="status" weight="medium">
              {state.fraction < 1 ? `Making your ${format}…` : 'Saving the file…'}
            </Text>
            <ProgressBar label="Export" fraction={state.fraction * DRAWING_PROGRESS} />
          </View>
          <Button label="Cancel" variant="secondary" isCompact onPress={cancelExport} />
        </View>
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      {state.status === 'failed' && (
        <Notice
          tone="danger"
          message={`The ${format} wasn’t made. This device may be low on space or memory. Free some up, then try again.`}
        />
      )}
      <Button {...describeAction(format)} isDisabled={!runExport} onPress={() => runExport && startExport(runExport)} />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  progressRow: { minHeight: SIZE.button, flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter },
  progress: { flex: 1, gap: SPACING.small },
});
