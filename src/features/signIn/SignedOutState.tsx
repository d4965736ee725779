import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components/Icon';
import {MessageState} from '../../components/MessageState';
import {useRequireSignIn} from './useRequireSignIn';

interface SignedOutStateProps {
  icon: IconName;
  /** Says what the user will find here after signing in. */
  message: string;
}

/** What a guest sees in place of a private screen's content. */
export function SignedOutState({icon, message}: SignedOutStateProps) {
  const {t} = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (
    <MessageState
      icon={icon}
      title={t('account.signIn.requiredTitle')}
      message={message}
      action={{
        label: t('account.signIn.action'),
        // Returning the promise would show a spinner behind the sheet.
        onPress: () => {
          requireSignIn();
        },
      }}
    />
  );
}
