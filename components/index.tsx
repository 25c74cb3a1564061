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
        <Stack.Screen name="TripDetail" component={TripDetailScreen} />
        <Stack.Screen
          name="Planner"
          component={PlannerScreen}
          options={DRAGS_SIDEWAYS}
        />
        <Stack.Screen
          name="Tissues"
          component={TissuesScreen}
          options={DRAGS_SIDEWAYS}
        />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Divers" component={DiversScreen} />
        <Stack.Screen name="DiverEditor" component={DiverEditorScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="NoStop" component={NoStopScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Range" component={RangeScreen} />
        <Stack.Screen name="Print" component={PrintScreen} />
        <Stack.Screen name="Fills" component={FillsScreen} />
        <Stack.Screen name="Blender" component={BlenderScreen} />
        <Stack.Screen name="LogImport" component={LogImportScreen} />
      </Stack.Navigator>
      <FileRouter />
    </NavigationContainer>
  );
};
