import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { deselectAll } from '@/domain/editor/selection/selection-commands';
import { hasSameLayout } from '@/domain/grid/grid-layout';
import type { Pattern } from '@/domain/pattern/types';

import type { PageProps } from './edit-page';
import { FringePage } from './fringe-page';
import { LinesPage } from './lines-page';
import { OverviewPage, type Page } from './overview-page';
import { ResizePage } from './resize-page';
import { SectionPage } from './section-page';
import { SplitPage } from './split-page';
import { StitchPage } from './stitch-page';

export function ShapePanel({ editor, controller, onClose }: Omit<PageProps, 'pattern'>): ReactNode {
  const pattern = useStore(editor.store, (state) => state.pattern);
  const [pageState, setPageState] = useState<{ page: Page; pattern: Pattern } | null>(null);
  // The values of a page refer to the grid that it opened on, which an edit from another device can replace.
  const page = pageState && hasSameLayout(pageState.pattern, pattern) ? pageState.page : null;
  const pageProps = { editor, controller, pattern, onClose: () => setPageState(null) };
  useEffect(() => deselectAll(editor), [editor]);

  switch (page?.id) {
    case 'resize':
      return <ResizePage {...pageProps} />;
    case 'row':
    case 'column':
      return <LinesPage {...pageProps} axis={page.id} />;
    case 'fringe':
      return <FringePage {...pageProps} />;
    case 'stitch':
      return <StitchPage {...pageProps} />;
    case 'section':
      return <SectionPage {...pageProps} initialSection={page.section} />;
    case 'split':
      return <SplitPage {...pageProps} section={page.section} />;
    case undefined:
      return (
        <OverviewPage
          {...pageProps}
          onOpenPage={(nextPage) => setPageState({ page: nextPage, pattern })}
          onClose={onClose}
        />
      );
  }
}
