import type {Schemas} from '../api/apiTypes';
import type {AppThunk} from './createAppStore';
import {signedIn, signedOut} from './sessionSlice';

export function signIn(verification: Schemas['OtpVerification']): AppThunk {
  return async (dispatch, _getState, {httpClient, tokenStore}) => {
    const response = await httpClient.post<Schemas['SignInResult']>(
      '/auth/otp/verify',
      verification,
      {isPublic: true},
    );
    const {user, ...tokens} = response.data;
    await tokenStore.saveTokens(tokens);
    dispatch(signedIn(user));
  };
}

/** Always succeeds on the device, offline too. The server is told if it can be reached. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, services) => {
    const {device, httpClient, tokenStore, flushStorage} = services;
    const tokens = await tokenStore.loadTokens().catch(() => null);
    await Promise.allSettled([
      tokenStore.saveTokens(null),
      device.secureStorage.removeSecret('bookingTokens'),
    ]);
    dispatch(signedOut());
    if (tokens) {
      const {refreshToken} = tokens;
      Promise.allSettled([
        httpClient.post('/auth/logout', {refreshToken}, {isPublic: true}),
      ]);
    }
    await flushStorage();
  };
}
