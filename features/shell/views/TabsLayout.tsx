import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useSetting } from '@/lib/settings';
import { InTabsContext } from '@/shared';
import { TabBar, TABS } from '../components/TabBar';

export function TabsLayout() {
  if (useSetting('gradeId') === null) return <Redirect href="/grade" />;
  return (
    <InTabsContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </InTabsContext>
  );
}
