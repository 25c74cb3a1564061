import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** Screens with no parameters show the open trip or the open dive. */
export type Routes = {
  Trips: undefined;
  TripDetail: undefined;
  Planner: undefined;
  Tissues: {member: number};
  Share: {member: number; card: 'plan' | 'slate'};
  Export: {scope: 'dive' | 'trip' | 'all'; tripId?: string};
  Divers: undefined;
  /** `thenAddDive` goes on to the dive that was waiting for a first diver. */
  DiverEditor: {diverId?: string; thenAddDive?: boolean};
  Settings: undefined;
  Licences: undefined;
  Backup: {tripId?: string};
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const useRoutes = () =>
  useNavigation<NativeStackNavigationProp<Routes>>();
