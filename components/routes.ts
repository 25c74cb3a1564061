import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {DiveIds} from '../state/open-dive';

/** One diver's view of a dive. `member` is their place in the team. */
type DiverView = DiveIds & {member: number};

export type Routes = {
  Trips: undefined;
  TripDetail: {tripId: string};
  Planner: DiveIds;
  Tissues: DiverView;
  Share: DiverView & {card: 'plan' | 'slate'};
  Export:
    | (DiverView & {scope: 'dive'})
    | {scope: 'trip' | 'all'; tripId?: string};
  Divers: undefined;
  /** `thenAddDive` goes on to the dive that was waiting for a first diver. */
  DiverEditor: {diverId?: string; thenAddDive?: DiveIds};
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
