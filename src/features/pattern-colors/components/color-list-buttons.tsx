import Palette from 'lucide-react-native/icons/palette';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { openSheet } from '@/components/overlays/overlay-store';
import type { Editor } from '@/domain/editor/types';

import { promptAddColor } from '../color-commands';
import { PatternColorList } from './pattern-color-list';

function openColorList(editor: Editor): void {
  openSheet({
    title: 'Pattern colors',
    isScrollable: false,
    isWideWhenShort: true,
    renderContent: (close) => <PatternColorList editor={editor} onSelect={close} />,
  });
}

export function ColorListButtons({ editor }: { editor: Editor }): ReactNode {
  return (
    <>
      <IconButton icon={Palette} label="Pattern colors" onPress={() => openColorList(editor)} />
      <IconButton icon={Plus} label="New color" onPress={() => promptAddColor(editor)} />
    </>
  );
}
