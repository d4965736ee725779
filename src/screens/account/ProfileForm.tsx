import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {accountApi} from '../../api/accountApi';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {FormContainer} from '../../components/FormContainer';
import {OfflineNotice} from '../../components/OfflineNotice';
import {showToast} from '../../components/showToast';
import {TextField} from '../../components/TextField';
import {UnsavedChangesGuard} from '../../components/UnsavedChangesGuard';
import {formatMobileNumber} from '../../domain/formatMobileNumber';
import {DisplayNameField} from '../../features/signIn/DisplayNameField';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsOffline} from '../../hooks/useIsOffline';
import type {SessionUser} from '../../store/sessionSlice';
import {ProfileCityField} from './ProfileCityField';

type ProfileValues = Pick<SessionUser, 'displayName' | 'city'>;

export function ProfileForm({user}: {user: SessionUser}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [updateProfile, {isSuccess: isSaved}] =
    accountApi.useUpdateProfileMutation();
  const {control, handleSubmit, formState} = useForm<ProfileValues>({
    values: {displayName: user.displayName, city: user.city},
    resetOptions: {keepDirtyValues: true},
  });
  const displayName = useController({
    control,
    name: 'displayName',
    rules: {
      validate: text => text.trim() !== '' || t('account.profile.nameRequired'),
    },
  });
  const city = useController({control, name: 'city'});

  // In an effect, so that the guard is off before the screen closes.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  async function saveProfile(values: ProfileValues): Promise<void> {
    const {error} = await updateProfile(values);
    if (error) {
      showToast('error', getErrorMessage(error));
    } else {
      showToast('success', t('account.profile.saved'));
    }
  }

  return (
    <FormContainer
      footer={
        <View>
          <OfflineNotice message={t('account.profile.offline')} />
          <Button
            label={t('account.profile.save')}
            isDisabled={isOffline}
            onPress={handleSubmit(saveProfile)}
          />
        </View>
      }>
      <View style={styles.avatar}>
        <Avatar name={displayName.field.value} size={80} tone="accent" />
      </View>
      <DisplayNameField
        ref={displayName.field.ref}
        value={displayName.field.value}
        error={displayName.fieldState.error?.message}
        onChangeText={displayName.field.onChange}
      />
      <TextField
        editable={false}
        label={t('account.signIn.phoneLabel')}
        hint={t('account.profile.phoneHint')}
        value={formatMobileNumber(user.phone)}
      />
      <ProfileCityField
        cityId={city.field.value}
        onChange={city.field.onChange}
      />
      <UnsavedChangesGuard
        hasChanges={formState.isDirty && !isSaved}
        title={t('account.profile.discardTitle')}
        message={t('account.profile.discardMessage')}
      />
    </FormContainer>
  );
}

const styles = StyleSheet.create({
  avatar: {alignItems: 'center'},
});
