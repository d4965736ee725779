import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {ToastHost} from '../components/ToastHost';
import {LibraryProvider} from '../features/library/LibraryProvider';
import {LiveUpdatesProvider} from '../features/liveUpdates/LiveUpdatesProvider';
import {SignInProvider} from '../features/signIn/SignInProvider';
import {SignInSheet} from '../features/signIn/SignInSheet';
import {useConnectivityMonitor} from '../hooks/useConnectivityMonitor';
import {useServices} from '../hooks/useServices';
import {colors} from '../theme/colors';
import {createLinking} from './createLinking';
import {RootStack} from './RootStack';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};

export function NavigationRoot() {
  const {appLinks} = useServices().device;
  const linking = useMemo(() => createLinking(appLinks), [appLinks]);
  useConnectivityMonitor();

  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <SignInProvider>
        <BottomSheetModalProvider>
          <LiveUpdatesProvider>
            <LibraryProvider>
              <RootStack />
            </LibraryProvider>
          </LiveUpdatesProvider>
          <SignInSheet />
        </BottomSheetModalProvider>
      </SignInProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
