import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {configureStore} from '@reduxjs/toolkit';
import {render} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {ServicesContext} from '../../src/hooks/useServices';
import {createI18n} from '../../src/localization/createI18n';
import {connectivitySlice} from '../../src/store/connectivitySlice';
import {createFakeDevice} from '../fakes/createFakeDevice';

const i18n = createI18n('en');

/** Renders `element` under the providers that shared components need. */
export function renderComponent(element: React.ReactElement) {
  const store = configureStore({
    reducer: {connectivity: connectivitySlice.reducer},
  });
  const services = {device: createFakeDevice()};
  const Providers = ({children}: React.PropsWithChildren) => (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
  return {...render(element, {wrapper: Providers}), store};
}
