import {useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import type {DeviceServices} from './device/DeviceServices';
import {LanguageProvider} from './features/startup/LanguageProvider';
import {RestoreGate} from './features/startup/RestoreGate';
import {ServicesContext} from './hooks/useServices';
import {NavigationRoot} from './navigation/NavigationRoot';
import {createAppStore} from './store/createAppStore';
import {colors} from './theme/colors';

export interface AppProps {
  device: DeviceServices;
  apiBaseUrl: string;
}

export function App({device, apiBaseUrl}: AppProps) {
  const [{store, services}] = useState(() =>
    createAppStore(device, apiBaseUrl),
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <RestoreGate>
              <LanguageProvider>
                <NavigationRoot />
              </LanguageProvider>
            </RestoreGate>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
