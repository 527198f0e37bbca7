import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ScreenScroll } from '@/components/screen/screen-scroll';
import { SplitLayout } from '@/components/screen/split-layout';
import { useWindowClass } from '@/components/use-window-class';
import { AdCard } from '@/features/plans';

import { ExportFooter } from './export-footer';
import type { RunExport } from '../use-export-task';

const PREVIEW_HEIGHT_RATIO = 0.48;

interface ExportLayoutProps {
  preview: ReactNode;
  /** Null while there is nothing to export. */
  runExport: RunExport | null;
  /** The options. */
  children: ReactNode;
}

/** The preview stands above the options in a portrait window, and beside them in a landscape one. */
export function ExportLayout({ preview, runExport, children }: ExportLayoutProps): ReactNode {
  const hasSidePanel = useWindowClass().isLandscape;
  const { height } = useWindowDimensions();
  return (
    <SplitLayout picture={hasSidePanel && preview}>
      <ScreenScroll>
        {!hasSidePanel && <View style={{ height: height * PREVIEW_HEIGHT_RATIO }}>{preview}</View>}
        {children}
        <AdCard />
      </ScreenScroll>
      <ExportFooter runExport={runExport} />
    </SplitLayout>
  );
}
