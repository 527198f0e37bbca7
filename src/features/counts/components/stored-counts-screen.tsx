import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { showWriteFailure } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import type { UserDatabase } from '@/data/database/user-database';
import type { StoredRecord } from '@/data/records/read-records';
import { saveRecord } from '@/data/records/write-records';
import type { Editor } from '@/domain/editor/types';
import type { Pattern } from '@/domain/pattern/types';
import { showUndoToast } from '@/features/color-picker';
import { useDatabase } from '@/services/database-context';

import { CountsScreen } from './counts-screen';
import type { PatternEdit } from './counts-summary';

const FILL_MESSAGE = 'Empty beads filled';

function EditorCountsScreen({ editor }: { editor: Editor }): ReactNode {
  const pattern = useStore(editor.store, (state) => state.pattern);
  return (
    <CountsScreen
      pattern={pattern}
      onEdit={(edit) => {
        editor.applyEdit(edit);
        showUndoToast(editor, FILL_MESSAGE);
      }}
    />
  );
}

function showSaveFailure(): void {
  showWriteFailure('The change wasn’t saved');
}

async function saveEdit(database: UserDatabase, record: StoredRecord<Pattern>, edit: PatternEdit): Promise<void> {
  const { id, document } = record;
  const revision = await saveRecord(database, 'pattern', id, edit(document), record.revision);
  showToast(FILL_MESSAGE, {
    label: 'Undo',
    onPress: () => void saveRecord(database, 'pattern', id, document, revision).catch(showSaveFailure),
  });
}

interface StoredCountsScreenProps {
  record: StoredRecord<Pattern>;
  /** The editor below this screen. It holds edits that are not saved yet, and the undo history. */
  editor: Editor | null;
}

/** The counts of one of the user's own patterns. */
export function StoredCountsScreen({ record, editor }: StoredCountsScreenProps): ReactNode {
  const database = useDatabase();
  if (editor) return <EditorCountsScreen editor={editor} />;
  return (
    <CountsScreen
      pattern={record.document}
      onEdit={(edit) => void saveEdit(database, record, edit).catch(showSaveFailure)}
    />
  );
}
