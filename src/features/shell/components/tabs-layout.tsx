import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TABS } from '../tabs';
import { FloatingTabBar } from './floating-tab-bar';

export function TabsLayout(): ReactNode {
  return (
    <Tabs tabBar={(props) => <FloatingTabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
