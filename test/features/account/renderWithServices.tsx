import {NavigationContainer} from '@react-navigation/native';
import {render} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {Provider} from 'react-redux';
import {SignInProvider} from '../../../src/features/signIn/SignInProvider';
import {LanguageProvider} from '../../../src/features/startup/LanguageProvider';
import {RestoreGate} from '../../../src/features/startup/RestoreGate';
import {ServicesContext} from '../../../src/hooks/useServices';
import {createAppStore} from '../../../src/store/createAppStore';
import type {FakeDevice} from '../../fakes/createFakeDevice';

/** Renders one component on the app's real store and HTTP client. */
export function renderWithServices(
  element: ReactElement,
  api: {url: string},
  device: FakeDevice,
) {
  const {store, services} = createAppStore(device, api.url);
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <RestoreGate>
          <LanguageProvider>
            <NavigationContainer>
              <SignInProvider>{element}</SignInProvider>
            </NavigationContainer>
          </LanguageProvider>
        </RestoreGate>
      </Provider>
    </ServicesContext>,
  );
}
