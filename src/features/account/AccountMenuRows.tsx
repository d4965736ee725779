import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {MenuRow} from '../../components/MenuRow';
import {showToast} from '../../components/showToast';
import {signOut} from '../../store/sessionThunks';
import {useAppDispatch} from '../../store/storeHooks';

/** The Sign out and Delete account rows of a signed-in user's menu. */
export function AccountMenuRows() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmSignOut(): Promise<void> {
    setIsConfirming(false);
    await dispatch(signOut());
    showToast('success', t('account.signOut.done'));
  }

  return (
    <>
      <MenuRow
        icon="logout"
        label={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <MenuRow
        isDestructive
        icon="delete-forever"
        label={t('account.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        onConfirm={confirmSignOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
