import {useRef} from 'react';
import {FormProvider, useForm, type FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, View, type ScrollView} from 'react-native';
import {Button} from '../../../components/Button';
import {FormContainer} from '../../../components/FormContainer';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {UnsavedChangesGuard} from '../../../components/UnsavedChangesGuard';
import {parseMobileNumber} from '../../../domain/parseMobileNumber';
import {useIsOffline} from '../../../hooks/useIsOffline';
import type {RootParamList} from '../../../navigation/routeTypes';
import type {BookingFormValues} from './BookingFormValues';
import {ContactFields} from './ContactFields';
import {DateField} from './DateField';
import {SlotField} from './SlotField';
import {SubmissionFailure} from './SubmissionFailure';
import type {BookingSubmission} from './useBookingSubmission';
import {VehicleAndDealerFields} from './VehicleAndDealerFields';

/** The fields that the server can reject although they passed the form's rules. */
const SERVER_CHECKED_FIELDS = ['variantId', 'dealerId', 'date'] as const;

interface BookingFormProps {
  prefill: NonNullable<RootParamList['BookTestDrive']>;
  submission: BookingSubmission;
}

export function BookingForm({prefill, submission}: BookingFormProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const scrollViewRef = useRef<ScrollView>(null);
  const form = useForm<BookingFormValues>({
    shouldFocusError: false,
    defaultValues: {
      modelId: prefill.modelId ?? null,
      variantId: prefill.variantId ?? null,
      dealerId: prefill.dealerId ?? null,
      date: null,
      slot: null,
      name: '',
      phone: '',
    },
  });

  function scrollToErrors(errors: FieldErrors<BookingFormValues>): void {
    if (errors.modelId || errors.variantId || errors.dealerId || errors.date) {
      scrollViewRef.current?.scrollTo({y: 0});
    } else {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  async function submitValues(values: BookingFormValues): Promise<void> {
    const {variantId, dealerId, date, slot} = values;
    const phone = parseMobileNumber(values.phone);
    // The fields' rules have passed, so this only narrows the types.
    if (!variantId || !dealerId || !date || !slot || !phone) {
      return;
    }
    Keyboard.dismiss();
    const failure = await submission.submitBooking({
      variantId,
      dealerId,
      date,
      slot,
      name: values.name.trim(),
      phone,
    });
    const rejectedField = SERVER_CHECKED_FIELDS.find(
      fieldName => failure?.fieldErrors?.[fieldName],
    );
    if (rejectedField) {
      form.setError(rejectedField, {
        message: t(`bookings.rejections.${rejectedField}`),
      });
      scrollViewRef.current?.scrollTo({y: 0});
    }
  }

  return (
    <FormProvider {...form}>
      <FormContainer
        scrollViewRef={scrollViewRef}
        footer={
          <View>
            {submission.failure && !isOffline && (
              <SubmissionFailure
                failure={submission.failure}
                onDismiss={submission.clearFailure}
              />
            )}
            <OfflineNotice message={t('bookings.form.offline')} />
            <Button
              label={t('bookings.form.submit')}
              isDisabled={isOffline}
              onPress={form.handleSubmit(submitValues, scrollToErrors)}
            />
          </View>
        }>
        <VehicleAndDealerFields prefilledDealerId={prefill.dealerId} />
        <DateField />
        <SlotField />
        <ContactFields />
      </FormContainer>
      <UnsavedChangesGuard
        hasChanges={form.formState.isDirty}
        title={t('bookings.form.discardTitle')}
        message={t('bookings.form.discardMessage')}
      />
    </FormProvider>
  );
}
