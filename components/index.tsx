import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {APP_NAME} from '../assets/Logo';
import {useTheme} from '../stylesheets/theme';
import {BackupScreen} from './backup';
import {BlenderScreen} from './blender';
import {CompareScreen} from './compare';
import {DiverEditorScreen} from './divereditor';
import {DiversScreen} from './divers';
import {ExportScreen} from './export';
import {FillsScreen} from './fills';
import {LicencesScreen} from './licences';
import {LogImportScreen} from './logimport';
import {NoStopScreen} from './nostop';
import {PlannerScreen} from './planner';
import {PrintScreen} from './print';
import {RangeScreen} from './range';
import type {Routes} from './routes';
import {SettingsScreen} from './settings';
import {ShareScreen} from './share';
import {FileRouter} from './start/FileRouter';
import {TissuesScreen} from './tissues';
import {TripDetailScreen} from './tripdetail';
import {TripsScreen} from './trips';

const Stack = createNativeStackNavigator<Routes>();

// Each screen draws the header itself, inside its keyboard frame.
const OPTIONS = {headerShown: false};
/** iOS would take a drag along the chart for a swipe back. */
const DRAGS_SIDEWAYS = {gestureEnabled: false};
const TITLE = {formatter: () => APP_NAME};

/** Metro inlines requires, so a screen's code first runs when `getComponent` asks for it. */
export const Screens = () => {
  const {colors} = useTheme();
  const {page} = colors;
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: page},
    }),
    [page],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={TITLE}>
      <Stack.Navigator screenOptions={OPTIONS}>
        <Stack.Screen name="Trips" component={TripsScreen} />
        <Stack.Screen name="TripDetail" getComponent={() => TripDetailScreen} />
        <Stack.Screen
          name="Planner"
          getComponent={() => PlannerScreen}
          options={DRAGS_SIDEWAYS}
        />
        <Stack.Screen
          name="Tissues"
          getComponent={() => TissuesScreen}
          options={DRAGS_SIDEWAYS}
        />
        <Stack.Screen name="Share" getComponent={() => ShareScreen} />
        <Stack.Screen name="Export" getComponent={() => ExportScreen} />
        <Stack.Screen name="Divers" getComponent={() => DiversScreen} />
        <Stack.Screen
          name="DiverEditor"
          getComponent={() => DiverEditorScreen}
        />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
        <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
        <Stack.Screen name="NoStop" getComponent={() => NoStopScreen} />
        <Stack.Screen name="Compare" getComponent={() => CompareScreen} />
        <Stack.Screen name="Range" getComponent={() => RangeScreen} />
        <Stack.Screen name="Print" getComponent={() => PrintScreen} />
        <Stack.Screen name="Fills" getComponent={() => FillsScreen} />
        <Stack.Screen name="Blender" getComponent={() => BlenderScreen} />
        <Stack.Screen name="LogImport" getComponent={() => LogImportScreen} />
      </Stack.Navigator>
      <FileRouter />
    </NavigationContainer>
  );
};
