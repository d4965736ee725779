import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {IconButton} from '../../components/IconButton';
import {useCallLink} from '../../hooks/useCallLink';
import {useExternalLink} from '../../hooks/useExternalLink';

interface CallIconButtonProps {
  phone: string;
}

export function CallIconButton({phone}: CallIconButtonProps) {
  const {t} = useTranslation();
  const {openLink, fallbackDialogProps} = useExternalLink(useCallLink(phone));
  return (
    <>
      <IconButton
        icon="call"
        label={t('dealers.call')}
        color="accent"
        onPress={openLink}
      />
      <ConfirmDialog {...fallbackDialogProps} />
    </>
  );
}
