import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {CityPickerSheet} from '../../features/cities/CityPickerSheet';
import {useUnreadCount} from '../../features/enquiries/useUnreadCount';
import {useCityName} from '../../hooks/useCityName';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {citySelected} from '../../store/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../store/storeHooks';
import {sizes, spacing} from '../../theme/metrics';

export function HomeGreeting() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const getCityName = useCityName();
  const unreadCount = useUnreadCount();
  const firstName = useCurrentUser()?.displayName.split(' ')[0];
  const cityId = useAppSelector(state => state.preferences.cityId);
  const [isPickingCity, setIsPickingCity] = useState(false);
  const cityName = cityId && getCityName(cityId);

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={
          cityName
            ? t('home.changeCity', {city: cityName})
            : t('home.chooseCity')
        }
        onPress={() => setIsPickingCity(true)}
        style={styles.greeting}>
        <AppText variant="section" numberOfLines={1}>
          {firstName
            ? t('home.greetingWithName', {name: firstName})
            : t('home.greeting')}
        </AppText>
        <View style={styles.city}>
          <Icon name="location-on" size={16} color="accent" />
          <AppText numberOfLines={1}>
            {cityName ?? t('home.chooseCity')}
          </AppText>
          <Icon name="expand-more" size={16} color="textSecondary" />
        </View>
      </Touchable>
      <IconButton
        icon="chat-bubble-outline"
        variant="raised"
        label={
          unreadCount > 0
            ? t('home.inboxUnread', {unreadCount})
            : t('home.inbox')
        }
        hasBadge={unreadCount > 0}
        onPress={() => navigation.navigate('Inbox')}
      />
      <CityPickerSheet
        isOpen={isPickingCity}
        onClose={() => setIsPickingCity(false)}
        cityId={cityId}
        onChange={id => dispatch(citySelected(id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: sizes.header + spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  greeting: {flexShrink: 1},
  city: {flexDirection: 'row', alignItems: 'center', gap: 3},
});
