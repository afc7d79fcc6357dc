import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { VoyageGate } from '../features/voyages/VoyageGate';
import { WholeVoyage } from '../features/voyages/WholeVoyage';
import type { RouteProps, TabRoutes } from '../hooks/routes';
import { AnchorScreen } from '../screens/AnchorScreen';
import { CrewScreen } from '../screens/CrewScreen';
import { DashboardScreen } from '../screens/DashboardScreen';
import { LogbookScreen } from '../screens/LogbookScreen';
import { ScheduleScreen } from '../screens/ScheduleScreen';
import { useIsWide } from '../ui/Panes';
import { TabScene } from './TabScene';
import { TabStrip } from './TabStrip';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function VoyageTabs({ route }: RouteProps<'Voyage'>) {
  const wide = useIsWide();
  const { voyageId } = route.params;
  return (
    <VoyageGate key={voyageId} voyageId={voyageId}>
      <Tabs.Navigator
        tabBar={(props) => <TabStrip {...props} upright={wide} />}
        screenLayout={({ route: tab, children }) => (
          <TabScene>{tab.name === 'Dashboard' ? children : <WholeVoyage>{children}</WholeVoyage>}</TabScene>
        )}
        // No freezeOnBlur: it suspends hidden tabs for good, and React 19.3 can retry four of them without end.
        screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      >
        <Tabs.Screen name="Dashboard" component={DashboardScreen} />
        <Tabs.Screen name="Schedule" component={ScheduleScreen} />
        <Tabs.Screen name="Crew" component={CrewScreen} />
        <Tabs.Screen name="Logbook" component={LogbookScreen} />
        <Tabs.Screen name="Anchor" component={AnchorScreen} />
      </Tabs.Navigator>
    </VoyageGate>
  );
}
