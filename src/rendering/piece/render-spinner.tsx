import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/components/use-theme';

import { useIsSlow } from './use-is-slow';

/** Stands in for a picture that is being drawn. */
export function RenderSpinner(): ReactNode {
  const { colors } = useTheme();
  const isSlow = useIsSlow();
  return (
    <View role="progressbar" aria-label="Loading">
      {isSlow && <ActivityIndicator aria-hidden color={colors.borderStrong} />}
    </View>
  );
}
