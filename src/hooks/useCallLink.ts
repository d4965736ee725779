import {useTranslation} from 'react-i18next';
import type {ExternalLink} from './useExternalLink';

/** The dialler's link for an E.164 `phone`, with the offer to copy the number. */
export function useCallLink(phone: string): ExternalLink {
  const {t} = useTranslation();
  return {
    url: `tel:${phone}`,
    fallback: {
      title: t('dealers.cannotCall'),
      text: phone,
      copyLabel: t('dealers.copyNumber'),
    },
  };
}
