import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { ReadErrorState } from '@/components/read-error-state';
import { LoadingScreen } from '@/components/screen/loading-screen';
import { Screen } from '@/components/screen/screen';
import { ScreenHeader } from '@/components/screen/screen-header';
import { useWindowClass } from '@/components/use-window-class';
import { isPaidPlan } from '@/domain/plans/limits';
import { usePlan } from '@/stores/session';

import { BrandingForm } from './branding-form';
import { useBranding } from '../api';

export function BrandingScreen(): ReactNode {
  const { isShort } = useWindowClass();
  const plan = usePlan();
  const { data: branding, isPending, refetch } = useBranding();
  if (!isPaidPlan(plan)) return <Redirect href="/account" />;
  if (isPending) return <LoadingScreen />;
  return (
    <Screen width={isShort ? 'wide' : 'form'}>
      <ScreenHeader title="PDF branding" />
      {branding ? (
        <BrandingForm branding={branding} />
      ) : (
        <ReadErrorState title="Your branding didn’t open" onRetry={refetch} />
      )}
    </Screen>
  );
}
