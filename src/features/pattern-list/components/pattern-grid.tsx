import type { ReactNode } from 'react';

import { CardGrid, useColumnCount } from '@/components/card-grid';
import type { PatternSummary } from '@/data/records/read-records';
import { isPaidPlan } from '@/domain/plans/limits';
import { AdCard } from '@/features/plans';
import { useSyncNow } from '@/features/sync';
import { usePlan } from '@/stores/session';

import { PatternCard } from './pattern-card';

const ROW_COUNT_BEFORE_AD = 2;

type GridItem = PatternSummary | 'ad';

function insertAd(summaries: PatternSummary[], adIndex: number): GridItem[] {
  return [...summaries.slice(0, adIndex), 'ad', ...summaries.slice(adIndex)];
}

export function PatternGrid({ summaries, query }: { summaries: PatternSummary[]; query: string }): ReactNode {
  const plan = usePlan();
  const columnCount = useColumnCount();
  const syncNow = useSyncNow();
  return (
    <CardGrid
      items={isPaidPlan(plan) ? summaries : insertAd(summaries, ROW_COUNT_BEFORE_AD * columnCount)}
      getKey={(item) => (item === 'ad' ? item : item.id)}
      renderCard={(item) => (item === 'ad' ? <AdCard /> : <PatternCard summary={item} />)}
      isFullWidth={(item) => item === 'ad'}
      filterKey={query}
      onRefresh={syncNow}
    />
  );
}
