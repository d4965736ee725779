import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {bookingsApi} from '../../api/bookingsApi';
import {IconButton} from '../../components/IconButton';
import {PagedList} from '../../components/PagedList';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {ReadingColumn} from '../../components/ReadingColumn';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {TextLink} from '../../components/TextLink';
import {useRequireSignIn} from '../../features/signIn/useRequireSignIn';
import {POLLING_INTERVAL_MS} from '../../hooks/QueryState';
import {useCachedList} from '../../hooks/useCachedList';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {ScreenProps} from '../../navigation/routeTypes';
import {spacing} from '../../theme/metrics';
import {BookingCard} from './BookingCard';

export function MyBookingsScreen({navigation}: ScreenProps<'MyBookings'>) {
  const {t} = useTranslation();
  const isGuest = useCurrentUser() === null;
  const requireSignIn = useRequireSignIn();
  const bookings = useCachedList(
    bookingsApi.endpoints.listBookings,
    undefined,
    // Live events about bookings reach signed-in users only.
    {pollingIntervalMs: isGuest ? POLLING_INTERVAL_MS : undefined},
  );
  const bookAction = {
    label: t('dealers.bookTestDrive'),
    onPress: () => navigation.navigate('BookTestDrive'),
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('more.myBookings')}
        onBack={navigation.goBack}
        trailing={
          bookings.data?.length ? (
            <IconButton icon="add" {...bookAction} />
          ) : undefined
        }
      />
      <QueryOfflineBanner query={bookings} />
      <ReadingColumn>
        <PagedList
          list={bookings}
          renderItem={({item}) => <BookingCard booking={item} />}
          errorTitle={t('bookings.list.errorTitle')}
          emptyState={{
            icon: 'event-available',
            title: t('bookings.list.emptyTitle'),
            message: t('bookings.list.emptyMessage'),
            action: bookAction,
          }}
        />
        {isGuest && (
          <View style={styles.signIn}>
            <TextLink
              icon="login"
              variant="label"
              label={t('bookings.list.signIn')}
              onPress={requireSignIn}
            />
          </View>
        )}
      </ReadingColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signIn: {alignItems: 'center', paddingHorizontal: spacing.gutter},
});
