import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {APP_NAME} from '../assets/Logo';
import {useTheme} from '../stylesheets/theme';
import {Screen} from './generic/Screen';
import type {Routes} from './routes';
import {later} from './start/LoadsLater';
import {TripsScreen} from './trips';

const BackupScreen = later('BackupScreen', Screen);
const DiverEditorScreen = later('DiverEditorScreen', Screen);
const DiversScreen = later('DiversScreen', Screen);
const ExportScreen = later('ExportScreen', Screen);
const LicencesScreen = later('LicencesScreen', Screen);
const PlannerScreen = later('PlannerScreen', Screen);
const SettingsScreen = later('SettingsScreen', Screen);
const ShareScreen = later('ShareScreen', Screen);
const TissuesScreen = later('TissuesScreen', Screen);
const TripDetailScreen = later('TripDetailScreen', Screen);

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
        <Stack.Screen name="Planner" component={PlannerScreen} />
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
      </Stack.Navigator>
    </NavigationContainer>
  );
};
