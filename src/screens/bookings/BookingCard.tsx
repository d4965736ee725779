import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {getDisplayStatus} from '../../domain/bookingRules';
import {useFormat} from '../../hooks/useFormat';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {BookedVehicle} from './BookedVehicle';
import {BookingActions} from './BookingActions';
import {useSlotLabel} from './useSlotLabel';

const STATUS_TONES = {
  requested: 'warning',
  confirmed: 'success',
  cancelled: 'danger',
  completed: 'neutral',
  past: 'neutral',
} as const;

interface BookingCardProps {
  booking: Schemas['Booking'];
}

export function BookingCard({booking}: BookingCardProps) {
  const {t} = useTranslation();
  const {formatWeekdayDate} = useFormat();
  const getSlotLabel = useSlotLabel();
  const status = getDisplayStatus(booking);

  return (
    <Card style={styles.card}>
      <BookedVehicle
        booking={booking}
        badge={
          <Badge
            label={t(`bookings.statuses.${status}`)}
            tone={STATUS_TONES[status]}
          />
        }
      />
      <View style={styles.details}>
        <View style={styles.row}>
          <Icon name="event" size={20} color="accent" />
          <AppText weight="medium" style={styles.text}>
            {`${formatWeekdayDate(booking.date)} · ${getSlotLabel(booking.slot)}`}
          </AppText>
        </View>
        <View style={styles.row}>
          <Icon name="storefront" size={20} color="accent" />
          <View style={styles.text}>
            <AppText weight="medium">{booking.dealer.name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {booking.dealer.addressText}
            </AppText>
          </View>
        </View>
      </View>
      {/* The list recycles cards, and an open dialog must not pass to another booking. */}
      <BookingActions key={booking.id} booking={booking} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12},
  details: {
    gap: 8,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceRaised,
  },
  row: {flexDirection: 'row', gap: spacing.sm},
  text: {flex: 1},
});
