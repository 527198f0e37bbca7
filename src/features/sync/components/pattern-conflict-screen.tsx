import { Stack } from 'expo-router';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Maximize from 'lucide-react-native/icons/maximize';
import { type ReactNode, useMemo, useState } from 'react';

import { FloatingBar } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import type { Conflict } from '@/data/sync/conflicts';
import { buildGridLayout, type GridLayout } from '@/domain/grid/grid-layout';
import { getOutlineBounds } from '@/domain/grid/positions';
import { compareBeads } from '@/domain/pattern/compare-patterns';
import type { Pattern } from '@/domain/pattern/types';
import { SPACING } from '@/lib/theme';
import { getMaxGridScale } from '@/rendering/grid/grid-zoom';
import { useViewport, type ViewportController } from '@/rendering/viewport/use-viewport';
import { fitViewport } from '@/rendering/viewport/viewport';

import { describePatternDifferences } from '../describe-differences';
import { buildDifferenceMarks, type DifferenceMarks } from '../difference-marks';
import { getDifferenceViewport, uniteRects } from '../difference-viewport';
import { ConflictLayout } from './conflict-layout';
import { ConflictLoader } from './conflict-loader';
import { VersionChart } from './version-chart';

const CHART_INSETS = { top: SPACING.gap, right: SPACING.gap, bottom: SPACING.gap, left: SPACING.gap };
const CHART_LABELS = { mine: 'Chart from this device', theirs: 'Chart from another device' };

interface Chart {
  pattern: Pattern;
  layout: GridLayout;
  marks: DifferenceMarks | null;
}

interface ComparedCharts {
  mine: Chart | null;
  theirs: Chart | null;
  differences: string | null;
}

function buildCharts(conflict: Conflict<'pattern'>): ComparedCharts {
  const [mine, theirs] = [conflict.mine.document, conflict.theirs.document];
  const comparison = mine && theirs && compareBeads(mine, theirs);
  const buildChart = (pattern: Pattern): Chart => {
    const layout = buildGridLayout(pattern);
    return { pattern, layout, marks: comparison?.differenceCount ? buildDifferenceMarks(layout, comparison) : null };
  };
  return {
    mine: mine && buildChart(mine),
    theirs: theirs && buildChart(theirs),
    differences: comparison && describePatternDifferences(mine, theirs, comparison.differenceCount),
  };
}

/** One viewport over every chart, which opens on the differences. */
function useSharedViewport({ mine, theirs }: ComparedCharts): ViewportController {
  const charts = [mine, theirs].filter((chart) => chart !== null);
  const differenceBounds = charts.flatMap(({ marks }) => marks?.bounds ?? []);
  return useViewport({
    content: uniteRects(charts.map(({ layout }) => getOutlineBounds(layout))),
    insets: CHART_INSETS,
    maxScale: Math.max(...charts.map(({ layout }) => getMaxGridScale(layout))),
    getInitialViewport: (frame) =>
      differenceBounds.length > 0
        ? getDifferenceViewport(charts[0].layout, frame, uniteRects(differenceBounds))
        : fitViewport(frame),
  });
}

function PatternConflict({ conflict }: { conflict: Conflict<'pattern'> }): ReactNode {
  const [isMarked, setIsMarked] = useState(true);
  const charts = useMemo(() => buildCharts(conflict), [conflict]);
  const controller = useSharedViewport(charts);

  function renderChart(side: 'mine' | 'theirs'): ReactNode {
    const chart = charts[side];
    if (!chart) return null;
    return (
      <VersionChart
        {...chart}
        label={CHART_LABELS[side]}
        marks={isMarked ? chart.marks : null}
        controller={controller}
      />
    );
  }

  return (
    <ConflictLayout
      conflict={conflict}
      differences={charts.differences}
      renderPicture={renderChart}
      headerActions={
        <FloatingBar>
          {charts.mine?.marks && (
            <IconButton
              role="switch"
              icon={Highlighter}
              label="Mark the differences"
              isSelected={isMarked}
              onPress={() => setIsMarked(!isMarked)}
            />
          )}
          <IconButton icon={Maximize} label="Show the whole pattern" onPress={controller.fitContent} />
        </FloatingBar>
      }
    />
  );
}

export function PatternConflictScreen(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ConflictLoader entity="pattern">{(conflict) => <PatternConflict conflict={conflict} />}</ConflictLoader>
    </>
  );
}
