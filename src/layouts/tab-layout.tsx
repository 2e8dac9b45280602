import { router } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar, TabBarPresenceContext } from '@/core/components';
import { renderScreenLayout } from '@/core/navigation/screen-focus';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.departures', icon: Clock },
  { routeName: 'journeys', labelKey: 'tabs.journeys', icon: Route },
  { routeName: 'map', labelKey: 'tabs.map', icon: MapIcon },
  {
    routeName: 'disruptions',
    labelKey: 'tabs.disruptions',
    icon: TriangleAlert,
  },
  { routeName: 'more', labelKey: 'tabs.more', icon: Ellipsis },
] as const;

function AppTabBar({ state }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const items = TABS.map(({ routeName, labelKey, icon }) => ({
    label: t(labelKey),
    icon,
    selected: state.routes[state.index]?.name === routeName,
    onPress: () =>
      router.navigate(routeName === 'index' ? '/' : `/${routeName}`),
  }));
  return <TabBar items={items} />;
}

export function TabLayout(): ReactElement {
  return (
    <TabBarPresenceContext value>
      <Tabs
        tabBar={(props) => <AppTabBar {...props} />}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </TabBarPresenceContext>
  );
}
