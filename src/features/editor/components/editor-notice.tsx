import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/notice';
import type { RecordMetadata } from '@/data/records/read-records';

import type { Autosave } from '../session/autosave';

export function EditorNotice({ record, autosave }: { record: RecordMetadata; autosave: Autosave }): ReactNode {
  const hasFailed = useStore(autosave.store, (state) => state.hasFailed);
  if (hasFailed) {
    return (
      <Notice
        tone="danger"
        message="Your latest beads aren’t saved yet. This device may be out of space."
        action={{ label: 'Try again', onPress: () => void autosave.saveNow() }}
      />
    );
  }
  if (record.syncState === 'conflict') {
    return (
      <Notice
        tone="warning"
        message="This pattern also changed on another device."
        action={{ label: 'Compare', onPress: () => router.push(`/pattern/${record.id}/conflict`) }}
      />
    );
  }
  if (record.deletedAt !== null)
    return <Notice tone="warning" message="This pattern was deleted. Editing it brings it back." />;
  return null;
}
