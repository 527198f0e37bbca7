import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/components/use-theme';

const SPINNER_DELAY_MS = 300;

/** Stands in for a picture that is being drawn. Most pictures arrive before it starts to spin. */
export function RenderSpinner(): ReactNode {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View role="progressbar" aria-label="Loading">
      {isVisible && <ActivityIndicator aria-hidden color={colors.borderStrong} />}
    </View>
  );
}
