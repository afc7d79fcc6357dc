import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';

import type { RootRoutes } from '../hooks/routes';
import { useApp } from '../hooks/useApp';
import { AnchorWatchScreen } from '../screens/AnchorWatchScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { VoyagesScreen } from '../screens/VoyagesScreen';
import { WeatherScreen } from '../screens/WeatherScreen';
import { useTheme } from '../theme/theme';
import { SheetStage } from '../ui/sheets';
import { VoyageTabs } from './VoyageTabs';

const Stack = createNativeStackNavigator<RootRoutes>();
const documentTitle = { enabled: false };

/** Opens on the active voyage's dashboard, or else on the list. */
export function RootStack() {
  const { voyages } = useApp();
  const { name, colors } = useTheme();
  const [initialState] = useState(() => {
    const voyageId = voyages.list.getState().activeId;
    return voyageId && (voyages.active() ?? voyages.glanceAt(voyageId))
      ? { routes: [{ name: 'Voyage', params: { voyageId } }] }
      : undefined;
  });
  const theme = useMemo(() => {
    const base = name === 'light' ? DefaultTheme : DarkTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, card: colors.card } };
  }, [name, colors]);

  return (
    <NavigationContainer theme={theme} initialState={initialState} documentTitle={documentTitle}>
      <SheetStage>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Voyages" component={VoyagesScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} />
          <Stack.Screen name="Voyage" component={VoyageTabs} />
          <Stack.Screen name="Weather" component={WeatherScreen} />
          <Stack.Screen name="AnchorWatch" component={AnchorWatchScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Navigator>
      </SheetStage>
    </NavigationContainer>
  );
}
