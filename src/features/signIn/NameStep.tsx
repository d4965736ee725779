import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {accountApi} from '../../api/accountApi';
import {Button} from '../../components/Button';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {usePendingAction} from '../../hooks/usePendingAction';
import {DisplayNameField} from './DisplayNameField';

export function NameStep() {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [updateProfile] = accountApi.useUpdateProfileMutation();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const submission = usePendingAction(saveName);

  async function saveName(): Promise<void> {
    const displayName = text.trim();
    if (!displayName) {
      setErrorMessage(t('account.profile.nameRequired'));
      return;
    }
    const {error} = await updateProfile({displayName});
    setErrorMessage(error && getErrorMessage(error));
  }

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  return (
    <>
      <DisplayNameField
        autoFocus
        value={text}
        error={errorMessage}
        onChangeText={handleChangeText}
        onSubmitEditing={submission.runAction}
      />
      <Button
        label={t('account.signIn.continue')}
        isLoading={submission.isPending}
        onPress={submission.runAction}
      />
    </>
  );
}
