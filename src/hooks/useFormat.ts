import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  createFormatters,
  type Formatters,
} from '../localization/createFormatters';

/** Returns the formatters for the current language. */
export function useFormat(): Formatters {
  const {t} = useTranslation();
  return useMemo(() => createFormatters(t), [t]);
}
