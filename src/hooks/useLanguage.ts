import {LANGUAGES, type Language} from '../localization/createI18n';
import {useAppSelector} from '../store/storeHooks';
import {useServices} from './useServices';

/** The user's choice, or else the first of the device's languages that the app has. */
export function useLanguage(): Language {
  const {languageCodes} = useServices().device.deviceInfo;
  const selectedLanguage = useAppSelector(state => state.preferences.language);
  return selectedLanguage ?? languageCodes.find(isLanguage) ?? 'en';
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}
