import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = Record<'Dashboard' | 'Schedule' | 'Crew' | 'Logbook' | 'Anchor', undefined>;

export type RootRoutes = {
  Voyages: undefined;
  /** Edits `voyageId`, or makes a new voyage, with the crew and settings of `nextLegOf` if given. */
  Editor: { voyageId?: string; nextLegOf?: string };
  Voyage: { voyageId: string; screen?: keyof TabRoutes };
  Weather: undefined;
  /** The anchor screen with no voyage open. */
  AnchorWatch: undefined;
  Settings: undefined;
};

export type RouteProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

/** Inside a voyage's tabs it reaches the other tabs too. */
export const useRoutes = () => useNavigation<NativeStackNavigationProp<RootRoutes & TabRoutes>>();
