import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/list-row';
import { showAlert } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { PatternFileError } from '@/domain/backup/pattern-file-error';
import { pickFile } from '@/lib/pick-file';
import { useDatabase } from '@/services/database-context';

import { importPattern } from '../import-pattern';

/** Mail and chat apps save a JSON file under arbitrary MIME types, which a narrower filter would hide. */
const BACKUP_MIME_TYPES = ['*/*'];

function showImportError(error: unknown): void {
  showAlert(
    'This file wasn’t imported',
    error instanceof PatternFileError
      ? error.message
      : 'Picot couldn’t read it. Check that it is a JSON backup and that this device has free space.',
  );
}

export function ImportPatternRow(): ReactNode {
  const database = useDatabase();
  const [isImporting, setIsImporting] = useState(false);

  async function importPickedFile(): Promise<void> {
    const file = await pickFile(BACKUP_MIME_TYPES);
    if (!file) return;
    setIsImporting(true);
    const imported = await importPattern(database, file);
    if (!imported) return;
    showToast(`“${imported.name}” is now in your patterns.`, {
      label: 'Open',
      onPress: () => router.push(`/pattern/${imported.id}`),
    });
  }

  return (
    <ListRow
      icon={FileUp}
      label="Import a pattern"
      detail={isImporting ? 'Importing…' : 'From a JSON backup'}
      isDisabled={isImporting}
      onPress={() =>
        void importPickedFile()
          .catch(showImportError)
          .finally(() => setIsImporting(false))
      }
    />
  );
}
