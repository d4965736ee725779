import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {accountApi} from '../../api/accountApi';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {formatMobileNumber} from '../../domain/formatMobileNumber';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {SessionUser} from '../../store/sessionSlice';
import {spacing} from '../../theme/metrics';
import {useRequireSignIn} from '../signIn/useRequireSignIn';

const AVATAR_SIZE = 64;

export function AccountHeader() {
  const user = useCurrentUser();
  return user ? <UserHeader user={user} /> : <GuestHeader />;
}

function UserHeader({user}: {user: SessionUser}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // The session slice takes the response, so an edit on another device shows here.
  useCachedQuery(accountApi.endpoints.getProfile, undefined, {
    isPersisted: false,
  });
  const name = user.displayName || t('account.header.addName');
  const phone = formatMobileNumber(user.phone);

  return (
    <Touchable
      aria-label={`${name}, ${phone}, ${t('account.profile.title')}`}
      onPress={() => navigation.navigate('EditProfile')}
      style={styles.row}>
      <Avatar name={user.displayName} size={AVATAR_SIZE} tone="accent" />
      <View style={styles.text}>
        <AppText variant="section" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {phone} ·{' '}
          <AppText variant="caption" color="success">
            {t('account.header.verified')}
          </AppText>
        </AppText>
      </View>
      <Icon name="edit" size={22} color="accent" />
    </Touchable>
  );
}

function GuestHeader() {
  const {t} = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (
    <View style={styles.guest}>
      <View style={styles.row}>
        <Avatar size={AVATAR_SIZE} />
        <View style={styles.text}>
          <AppText role="heading" variant="section">
            {t('account.header.guestTitle')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('account.header.guestMessage')}
          </AppText>
        </View>
      </View>
      <Button
        label={t('account.signIn.action')}
        size="small"
        onPress={() => {
          requireSignIn();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  guest: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
