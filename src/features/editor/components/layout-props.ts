import type { ReactNode } from 'react';

import type { EditorContext } from '../actions';
import type { PatternScreen } from './screen-links';

export interface EditorLayoutProps {
  context: EditorContext;
  notice: ReactNode;
  /** The open panel, or null. */
  panel: ReactNode;
  onBack: () => void;
  onOpenScreen: (screen: PatternScreen) => void;
  /** How many points at the bottom of the canvas the controls cover. */
  coveredHeight: number;
  onCoveredHeightChange: (height: number) => void;
}
