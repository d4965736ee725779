import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {accountApi} from '../../api/accountApi';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {FormContainer} from '../../components/FormContainer';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {showToast} from '../../components/showToast';
import {SignedOutState} from '../../features/signIn/SignedOutState';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsOffline} from '../../hooks/useIsOffline';
import type {ScreenProps} from '../../navigation/routeTypes';
import {signOut} from '../../store/sessionThunks';
import {useAppDispatch} from '../../store/storeHooks';
import {DeletionConsequences} from './DeletionConsequences';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const [deleteAccount] = accountApi.useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const {error} = await deleteAccount();
    setIsConfirming(false);
    if (error) {
      showToast('error', getErrorMessage(error));
      return;
    }
    await dispatch(signOut());
    navigation.goBack();
    showToast('success', t('account.deletion.done'));
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('account.deletion.title')}
        onBack={navigation.goBack}
      />
      {user ? (
        <FormContainer
          footer={
            <View>
              <OfflineNotice message={t('account.deletion.offline')} />
              <Button
                variant="danger"
                label={t('account.deletion.action')}
                isDisabled={isOffline}
                onPress={() => setIsConfirming(true)}
              />
            </View>
          }>
          <DeletionConsequences phone={user.phone} />
        </FormContainer>
      ) : (
        <SignedOutState
          icon="person"
          message={t('account.deletion.signedOut')}
        />
      )}
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage')}
        confirmLabel={t('account.deletion.confirm')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
