import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import type { Editor } from '@/domain/editor/types';
import type { Pattern } from '@/domain/pattern/types';

/** Shows `preview`, which must be memoized, on the editor's canvas while the calling component is mounted. */
export function usePatternPreview(editor: Editor, preview: Pattern): void {
  const isPreviewed = useStore(editor.store, (state) => state.visiblePattern === preview);
  useLayoutEffect(() => {
    if (!isPreviewed) editor.showPreview(preview);
  }, [editor, preview, isPreviewed]);
  useLayoutEffect(() => () => editor.showPreview(null), [editor]);
}
