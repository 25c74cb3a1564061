import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {DiveIds} from '../state/open-dive';
import type {BackupParams} from './backup';
import type {BlenderParams} from './blender';
import type {CompareParams} from './compare';
import type {DiverEditorParams} from './divereditor';
import type {FillsParams} from './fills';
import type {LogImportParams} from './logimport';
import type {NoStopParams} from './nostop';
import type {PlannerParams} from './planner';
import type {PrintParams} from './print';
import type {RangeParams} from './range';
import type {TripDetailParams} from './tripdetail';

/** One diver's view of a dive. `member` is their place in the team. */
export type DiverView = DiveIds & {member: number};

export type Routes = {
  Trips: undefined;
  TripDetail: TripDetailParams;
  Planner: PlannerParams;
  Tissues: DiverView;
  Share: DiverView & {card: 'plan' | 'slate'};
  Export:
    | (DiverView & {scope: 'dive'})
    | {scope: 'trip' | 'all'; tripId?: string};
  Divers: undefined;
  DiverEditor: DiverEditorParams;
  Settings: undefined;
  Licences: undefined;
  Backup: BackupParams;
  NoStop: NoStopParams;
  Compare: CompareParams;
  Range: RangeParams;
  Print: PrintParams;
  Fills: FillsParams;
  Blender: BlenderParams;
  LogImport: LogImportParams;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const useRoutes = () =>
  useNavigation<NativeStackNavigationProp<Routes>>();
