import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import type {ApiFailure} from '../../../api/ApiFailure';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useRequireSignIn} from '../../../features/signIn/useRequireSignIn';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {spacing} from '../../../theme/metrics';
import type {BookingFormValues} from './BookingFormValues';

interface SubmissionFailureProps {
  failure: ApiFailure;
  onDismiss: () => void;
}

/** At the limit of open bookings it offers sign-in, which shows all on that number. */
export function SubmissionFailure({
  failure,
  onDismiss,
}: SubmissionFailureProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const {getValues, watch} = useFormContext<BookingFormValues>();
  const offerKey = useCurrentUser() ? 'signedIn' : 'guest';
  const message = useErrorMessage()(failure);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  // An edit makes the message stale, and the keyboard needs its space.
  useEffect(() => watch(onDismiss).unsubscribe, [watch, onDismiss]);

  async function openMyBookings(): Promise<void> {
    if (await requireSignIn({phone: getValues('phone')})) {
      onDismiss();
      navigation.navigate('MyBookings');
    }
  }

  return (
    <Card style={styles.card}>
      <AppText role="alert" weight="medium" color="danger">
        {message}
      </AppText>
      {failure.errorCode === 'BOOKING_LIMIT_REACHED' && (
        <>
          <AppText variant="caption" color="textSecondary">
            {t(`bookings.limit.${offerKey}.message`)}
          </AppText>
          <Button
            label={t(`bookings.limit.${offerKey}.action`)}
            variant="outline"
            size="small"
            onPress={openMyBookings}
            style={styles.action}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, marginBottom: spacing.sm},
  action: {marginTop: spacing.xs},
});
