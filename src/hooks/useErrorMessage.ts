import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {toApiFailure} from '../api/ApiFailure';

/** Returns the one function that turns a failed request into text for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(
    error => {
      const {errorCode, retryAfterSeconds} = toApiFailure(error);
      if (errorCode !== 'RATE_LIMITED' || !retryAfterSeconds) {
        // A newer server can send a code that this release has no text for.
        return t([`errors.codes.${errorCode}`, 'errors.codes.INTERNAL_ERROR']);
      }
      if (retryAfterSeconds < 60) {
        return t('errors.waitSeconds', {count: retryAfterSeconds});
      }
      return retryAfterSeconds <= 3600
        ? t('errors.waitMinutes', {count: Math.ceil(retryAfterSeconds / 60)})
        : t('errors.waitHours', {count: Math.ceil(retryAfterSeconds / 3600)});
    },
    [t],
  );
}
