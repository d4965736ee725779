import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CallButton} from '../../components/CallButton';
import {DirectionsButton} from '../../components/DirectionsButton';
import {OfflineNotice} from '../../components/OfflineNotice';
import {isBookingCancellable, isBookingOpen} from '../../domain/bookingRules';
import {spacing} from '../../theme/metrics';
import {CancelBookingButton} from './CancelBookingButton';

interface BookingActionsProps {
  booking: Schemas['Booking'];
}

export function BookingActions({booking}: BookingActionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {modelId, variantId, dealerId, dealer} = booking;
  const isCancellable = isBookingCancellable(booking);

  if (!isBookingOpen(booking)) {
    return (
      <Button
        label={t('bookings.list.bookAgain')}
        variant="secondary"
        size="small"
        onPress={() =>
          navigation.navigate('BookTestDrive', {modelId, variantId, dealerId})
        }
      />
    );
  }
  return (
    <>
      <View style={styles.buttons}>
        <DirectionsButton dealer={dealer} style={styles.button} />
        {isCancellable ? (
          <CancelBookingButton booking={booking} style={styles.button} />
        ) : (
          <CallButton phone={dealer.phone} style={styles.button} />
        )}
      </View>
      {isCancellable ? (
        <OfflineNotice message={t('bookings.cancellation.offline')} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t('bookings.cancellation.closed')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, minWidth: 130},
});
