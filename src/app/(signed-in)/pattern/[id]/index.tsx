import type { ReactNode } from 'react';

import { EditorScreen } from '@/features/editor';
import { PatternLoader } from '@/features/patterns';

export default function EditorRoute(): ReactNode {
  return <PatternLoader>{(record) => <EditorScreen key={record.id} record={record} />}</PatternLoader>;
}
