import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StoredCountsScreen } from '@/features/counts';
import { useOpenEditor } from '@/features/editor';
import { PatternLoader } from '@/features/patterns';

export default function CountsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const editor = useOpenEditor(id);
  return <PatternLoader>{(record) => <StoredCountsScreen record={record} editor={editor} />}</PatternLoader>;
}
