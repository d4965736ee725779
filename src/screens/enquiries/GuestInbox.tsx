import {useTranslation} from 'react-i18next';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SignedOutState} from '../../features/signIn/SignedOutState';

interface GuestInboxProps {
  onBack: () => void;
}

export function GuestInbox({onBack}: GuestInboxProps) {
  const {t} = useTranslation();
  return (
    <>
      <ScreenHeader title={t('enquiries.inbox')} onBack={onBack} />
      <SignedOutState icon="forum" message={t('enquiries.signInMessage')} />
    </>
  );
}
