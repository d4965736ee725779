import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {bookingsApi} from '../../api/bookingsApi';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {showToast} from '../../components/showToast';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useFormat} from '../../hooks/useFormat';
import {useIsOffline} from '../../hooks/useIsOffline';

interface CancelBookingButtonProps {
  booking: Schemas['Booking'];
  style?: StyleProp<ViewStyle>;
}

export function CancelBookingButton({
  booking,
  style,
}: CancelBookingButtonProps) {
  const {t} = useTranslation();
  const {formatWeekdayDate} = useFormat();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [cancelBooking] = bookingsApi.useCancelBookingMutation();

  async function confirmCancellation(): Promise<void> {
    const {error} = await cancelBooking(booking.id);
    setIsConfirming(false);
    if (error) {
      showToast('error', getErrorMessage(error));
    } else {
      showToast('success', t('bookings.cancellation.done'));
    }
  }

  return (
    <>
      <Button
        label={t('common.cancel')}
        icon="event-busy"
        variant="danger"
        size="small"
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
        style={style}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('bookings.cancellation.title')}
        message={t('bookings.cancellation.message', {
          dealerName: booking.dealer.name,
          date: formatWeekdayDate(booking.date),
        })}
        confirmLabel={t('bookings.cancellation.confirm')}
        cancelLabel={t('bookings.cancellation.keep')}
        onConfirm={confirmCancellation}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
