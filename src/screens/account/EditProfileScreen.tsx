import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SignedOutState} from '../../features/signIn/SignedOutState';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {ScreenProps} from '../../navigation/routeTypes';
import {ProfileForm} from './ProfileForm';

export function EditProfileScreen({navigation}: ScreenProps<'EditProfile'>) {
  const {t} = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen>
      <ScreenHeader
        title={t('account.profile.title')}
        onBack={navigation.goBack}
      />
      {user ? (
        <ProfileForm user={user} />
      ) : (
        <SignedOutState
          icon="person"
          message={t('account.profile.signedOut')}
        />
      )}
    </Screen>
  );
}
