import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {ModalLayer} from '../components/ModalLayer';
import {SheetStackProvider} from '../components/SheetStackProvider';
import {ToastHost} from '../components/ToastHost';
import {LibraryProvider} from '../features/library/LibraryProvider';
import {LiveUpdatesProvider} from '../features/liveUpdates/LiveUpdatesProvider';
import {SignInProvider} from '../features/signIn/SignInProvider';
import {SignInSheet} from '../features/signIn/SignInSheet';
import {useConnectivityMonitor} from '../hooks/useConnectivityMonitor';
import {useServices} from '../hooks/useServices';
import {useStorageFailureToast} from '../hooks/useStorageFailureToast';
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
  useStorageFailureToast();

  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <SignInProvider>
        <SheetStackProvider>
          <BottomSheetModalProvider>
            <LiveUpdatesProvider>
              <LibraryProvider>
                <ModalLayer>
                  <RootStack />
                </ModalLayer>
              </LibraryProvider>
            </LiveUpdatesProvider>
            <SignInSheet />
          </BottomSheetModalProvider>
        </SheetStackProvider>
      </SignInProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
