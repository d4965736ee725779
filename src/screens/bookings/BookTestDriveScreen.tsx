import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import type {ScreenProps} from '../../navigation/routeTypes';
import {BookingConfirmation} from './BookingConfirmation';
import {BookingForm} from './form/BookingForm';
import {useBookingSubmission} from './form/useBookingSubmission';

export function BookTestDriveScreen({
  route,
  navigation,
}: ScreenProps<'BookTestDrive'>) {
  const {t} = useTranslation();
  const submission = useBookingSubmission();

  return (
    <Screen>
      {submission.result ? (
        <BookingConfirmation
          {...submission.result}
          onClose={navigation.goBack}
          onOpenMyBookings={() => navigation.popTo('MyBookings')}
        />
      ) : (
        <>
          <ScreenHeader
            title={t('bookings.form.title')}
            onBack={navigation.goBack}
          />
          <BookingForm prefill={route.params ?? {}} submission={submission} />
        </>
      )}
    </Screen>
  );
}
