import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import type {BookingResult} from '../../api/bookingsApi';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {DashedDivider} from '../../components/DashedDivider';
import {FormContainer} from '../../components/FormContainer';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {PriceBreakdown} from '../../components/PriceBreakdown';
import {PriceBreakdownRow} from '../../components/PriceBreakdownRow';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme/metrics';
import {BookedVehicle} from './BookedVehicle';
import {useSlotLabel} from './useSlotLabel';

interface BookingConfirmationProps extends BookingResult {
  onClose: () => void;
  onOpenMyBookings: () => void;
}

export function BookingConfirmation({
  booking,
  isTokenLost,
  onClose,
  onOpenMyBookings,
}: BookingConfirmationProps) {
  const {t} = useTranslation();
  const {formatWeekdayDate} = useFormat();
  const getSlotLabel = useSlotLabel();
  const title = t('bookings.confirmation.title');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <View style={styles.header}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <FormContainer
        footer={
          <Button
            label={t('bookings.confirmation.openMyBookings')}
            onPress={onOpenMyBookings}
          />
        }>
        <View style={styles.message}>
          <Icon name="verified" size={120} color="success" />
          <AppText role="heading" variant="title" style={styles.text}>
            {title}
          </AppText>
          <AppText color="textSecondary" style={styles.text}>
            {t('bookings.confirmation.message', {
              dealerName: booking.dealer.name,
            })}
          </AppText>
        </View>
        <PriceBreakdown>
          <BookedVehicle booking={booking} isOnLight />
          <DashedDivider />
          <PriceBreakdownRow
            label={t('bookings.date')}
            value={formatWeekdayDate(booking.date)}
          />
          <PriceBreakdownRow
            label={t('bookings.time')}
            value={getSlotLabel(booking.slot)}
          />
          <PriceBreakdownRow
            label={t('bookings.confirmation.showroom')}
            value={booking.dealer.addressText}
          />
        </PriceBreakdown>
        <AppText
          variant="caption"
          color={isTokenLost ? 'danger' : 'textSecondary'}
          style={styles.text}>
          {t(`bookings.confirmation.${isTokenLost ? 'tokenLost' : 'reminder'}`)}
        </AppText>
      </FormContainer>
    </>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'flex-start', padding: spacing.sm},
  message: {alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs},
  text: {alignSelf: 'center', maxWidth: 340, textAlign: 'center'},
});
