import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Dangle from 'lucide-react-native/icons/git-commit-vertical';
import Unlink from 'lucide-react-native/icons/link-2-off';
import Loop from 'lucide-react-native/icons/omega';

import { openMenu } from '@/components/overlays/menu';
import type { Editor } from '@/domain/editor/types';
import { attachToSide, setAnchor, type StrandEnd } from '@/domain/pendant/anchors';
import { getStrandKind } from '@/domain/pendant/strand-edits';

import { END_LABELS } from './labels';

/** The alternative to dragging the handle of `end`. */
export function openHandleMenu({ store, applyEdit }: Editor, end: StrandEnd): void {
  const anchors = store.getState().pattern.pendantAnchors;
  const dangleItem = {
    label: 'Make it a dangle below',
    icon: Dangle,
    onPress: () => applyEdit((pattern) => attachToSide(setAnchor(pattern, 'end', null), 'start', 'bottom')),
  };
  const loopItem = {
    label: 'Make it a loop on top',
    icon: Loop,
    onPress: () => applyEdit((pattern) => attachToSide(attachToSide(pattern, 'start', 'top'), 'end', 'top')),
  };
  openMenu(`${END_LABELS[end]} of the strand`, [
    {
      label: 'Attach to the top row',
      detail: 'Or drag the handle onto any edge bead',
      icon: ArrowUpToLine,
      onPress: () => applyEdit((pattern) => attachToSide(pattern, end, 'top')),
    },
    {
      label: 'Attach to the bottom row',
      icon: ArrowDownToLine,
      onPress: () => applyEdit((pattern) => attachToSide(pattern, end, 'bottom')),
    },
    {
      label: 'Leave it loose',
      detail: 'A strand with one loose end is a dangle',
      icon: Unlink,
      isDisabled: anchors[end] === null,
      onPress: () => applyEdit((pattern) => setAnchor(pattern, end, null)),
    },
    getStrandKind(anchors) === 'loop' ? dangleItem : loopItem,
  ]);
}
