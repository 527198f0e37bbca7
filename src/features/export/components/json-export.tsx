import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard, ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { createFileName } from '@/domain/export/file-name';
import { STITCH_LABELS } from '@/domain/pattern/labels';
import type { Pattern } from '@/domain/pattern/types';
import { formatCount } from '@/domain/text';
import { shareFile } from '@/lib/share-file';
import { PiecePicture } from '@/rendering/piece/piece-picture';
import { useDatabase } from '@/services/database-context';

import { ExportLayout } from './export-layout';
import { PreviewFrame } from './preview-frame';
import { createBackupText, useMediaFile } from '../api';
import type { RunExport } from '../use-export-task';

export function JsonExport({ pattern }: { pattern: Pattern }): ReactNode {
  const database = useDatabase();
  const { data: photo } = useMediaFile(pattern.referenceImageKey);
  const fileName = createFileName(pattern.name, '.json');

  const runExport: RunExport = async ({ signal }) => {
    const content = await createBackupText(database, pattern);
    if (!signal.aborted) await shareFile({ fileName, mimeType: 'application/json', content, encoding: 'utf8' });
  };

  const preview = (
    <PreviewFrame caption={fileName}>
      <PiecePicture pattern={pattern} style={styles.picture} />
    </PreviewFrame>
  );

  return (
    <ExportLayout preview={preview} runExport={runExport}>
      {pattern.referenceImageKey !== null && photo === null && (
        <Notice
          tone="warning"
          message="The reference photo hasn’t reached this device yet, so this backup leaves it out."
        />
      )}
      <ListCard>
        <ListRow label="Pattern" value={`${STITCH_LABELS[pattern.stitch]}, ${pattern.width} × ${pattern.height}`} />
        <ListRow label="Palette" value={formatCount(pattern.colors.length, 'color')} />
        {photo && <ListRow label="Reference photo" value="Included" />}
      </ListCard>
      <Notice icon={Info} message="This is a full backup. To restore it, choose Import a pattern in Account." />
    </ExportLayout>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1 } });
