import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {TapGuard} from './components/generic/TapGuard';
import {Start} from './components/start';
import type {Device} from './services/device';
import {BRAND} from './stylesheets/colors';

const App = ({device}: {device: Device}) => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.launch}>
    <StatusBar barStyle="dark-content" />
    <GestureHandlerRootView>
      <TapGuard>
        <Start device={device} />
      </TapGuard>
    </GestureHandlerRootView>
  </SafeAreaProvider>
);

const styles = StyleSheet.create({
  // Carries the launch screen's colour on until the stored data is open.
  launch: {flex: 1, backgroundColor: BRAND},
});

export default App;
