import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { ResumePrompt } from '../practice/ResumePrompt';

export function TabNavigator(): ReactElement {
  return (
    <>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
      <ResumePrompt />
    </>
  );
}
