import type {Schemas} from './apiTypes';
import {baseApi} from './baseApi';

/** Calls that carry tokens are in `store/sessionThunks`, so that no token enters Redux. */
export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    requestOtp: build.mutation<Schemas['OtpDelivery'], string>({
      query: phone => ({
        url: '/auth/otp/request',
        method: 'POST',
        data: {phone},
        isPublic: true,
      }),
    }),
    getProfile: build.query<Schemas['User'], void>({
      query: () => ({url: '/me'}),
    }),
    updateProfile: build.mutation<Schemas['User'], Schemas['ProfileUpdate']>({
      query: data => ({url: '/me', method: 'PATCH', data}),
    }),
    deleteAccount: build.mutation<void, void>({
      query: () => ({url: '/me', method: 'DELETE'}),
    }),
  }),
});
