import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import type { StoredRecord } from '@/data/records/read-records';
import type { Pattern } from '@/domain/pattern/types';
import { useDatabase } from '@/services/database-context';

import { type EditorSession, getOrCreateSession } from './editor-session';

export function useEditorSession(record: StoredRecord<Pattern>): EditorSession {
  const database = useDatabase();
  const [session] = useState(() => getOrCreateSession(database, record));
  useEffect(() => session.attachScreen(), [session]);
  useEffect(() => session.autosave.receiveRecord(record), [session, record]);
  const saveOnBlur = useCallback(() => () => void session.autosave.saveNow(), [session]);
  useFocusEffect(saveOnBlur);
  return session;
}
