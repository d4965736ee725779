import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {apiClient, readData} from '../api/apiClient';
import type {Schemas} from '../api/apiTypes';

export function useRequestCode(): UseMutationResult<
  Schemas['OtpDelivery'],
  Error,
  string
> {
  return useMutation({
    mutationFn: phone =>
      readData(apiClient.POST('/auth/otp/request', {body: {phone}})),
  });
}
