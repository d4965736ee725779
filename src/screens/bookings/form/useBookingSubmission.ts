import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {toApiFailure, type ApiFailure} from '../../../api/ApiFailure';
import type {Schemas} from '../../../api/apiTypes';
import {bookingsApi, type BookingResult} from '../../../api/bookingsApi';
import {showToast} from '../../../components/showToast';

export type BookingDetails = Omit<Schemas['CreateBookingRequest'], 'id'>;

export interface BookingSubmission {
  result: BookingResult | undefined;
  failure: ApiFailure | undefined;
  submitBooking: (details: BookingDetails) => Promise<ApiFailure | undefined>;
  clearFailure: () => void;
}

/** Every attempt sends one id, so a retry after a lost response makes one booking. */
export function useBookingSubmission(): BookingSubmission {
  const {t} = useTranslation();
  const [bookingId] = useState(() => createUuid());
  const failedAttempts = useRef<BookingDetails[]>([]);
  const [createBooking, {data, error, reset}] =
    bookingsApi.useCreateBookingMutation();

  async function sendAttempt(
    details: BookingDetails,
  ): Promise<ApiFailure | undefined> {
    const response = await createBooking({id: bookingId, ...details});
    return response.error && toApiFailure(response.error);
  }

  /** Only the identical request returns the booking, and with it a guest's token. */
  async function recoverEarlierBooking(): Promise<void> {
    for (const details of failedAttempts.current) {
      const failure = await sendAttempt(details);
      if (!failure) {
        showToast('info', t('bookings.form.earlierRequestBooked'));
      }
      if (failure?.errorCode !== 'ID_CONFLICT') {
        return;
      }
    }
  }

  async function submitBooking(
    details: BookingDetails,
  ): Promise<ApiFailure | undefined> {
    const failure = await sendAttempt(details);
    if (failure?.errorCode === 'ID_CONFLICT') {
      await recoverEarlierBooking();
    } else if (failure) {
      failedAttempts.current.unshift(details);
    }
    return failure;
  }

  return {
    result: data,
    failure: error && toApiFailure(error),
    submitBooking,
    clearFailure: reset,
  };
}
