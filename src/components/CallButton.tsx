import {useTranslation} from 'react-i18next';
import {useCallLink} from '../hooks/useCallLink';
import {
  ExternalLinkButton,
  type ExternalLinkButtonProps,
} from './ExternalLinkButton';

interface CallButtonProps extends Partial<
  Omit<ExternalLinkButtonProps, 'url' | 'fallback'>
> {
  /** In E.164 format. */
  phone: string;
}

/** Opens the dialler. A tablet without one gets an offer to copy `phone`. */
export function CallButton({phone, ...buttonProps}: CallButtonProps) {
  const {t} = useTranslation();
  const callLink = useCallLink(phone);
  return (
    <ExternalLinkButton
      label={t('dealers.call')}
      icon="call"
      variant="secondary"
      size="small"
      {...buttonProps}
      {...callLink}
    />
  );
}
