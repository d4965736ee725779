import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuRow} from '../../components/MenuRow';
import {OptionSheet} from '../../components/OptionSheet';
import {useLanguage} from '../../hooks/useLanguage';
import {LANGUAGES, type Language} from '../../localization/createI18n';
import {languageSelected} from '../../store/preferencesSlice';
import {useAppDispatch} from '../../store/storeHooks';

/** Each name is in its own language, so that a reader of either can find it. */
const LANGUAGE_NAMES: Record<Language, string> = {en: 'English', hi: 'हिन्दी'};

export function LanguageRow() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <MenuRow
        icon="translate"
        label={t('more.language')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('more.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
        value={language}
        onChange={value => dispatch(languageSelected(value))}
      />
    </>
  );
}
