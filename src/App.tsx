import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {AppText} from './components/AppText';
import type {DeviceServices} from './device/DeviceServices';
import {createI18n} from './localization/createI18n';

export interface AppProps {
  device: DeviceServices;
  apiBaseUrl: string;
}

export function App({apiBaseUrl}: AppProps) {
  const [i18n] = useState(() => createI18n('en'));
  return (
    <I18nextProvider i18n={i18n}>
      <AppText>{apiBaseUrl}</AppText>
    </I18nextProvider>
  );
}
