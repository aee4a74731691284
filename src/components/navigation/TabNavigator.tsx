import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useDeferredValue } from 'react';

import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { ResumePrompt } from '../practice/ResumePrompt';

export function TabNavigator(): ReactElement {
  // The first render mounts one tab. An interruptible background render then mounts the others.
  const lazy = useDeferredValue(false, true);
  return (
    <>
      <Tabs screenOptions={{ headerShown: false, lazy }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
      <ResumePrompt />
    </>
  );
}
