import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/screen/screen';

/** The system tab bar of iOS mounts every tab at launch. This defers a tab's content until it is first shown. */
export function LazyTab({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  return wasFocused ? children : <Screen>{null}</Screen>;
}
