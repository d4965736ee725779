import {apiClient} from './apiClient';
import {getSession, setSession} from './sessionStore';

/** Forgets the session even if the server cannot be reached to revoke it. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([
    apiClient.POST('/auth/logout', {
      body: {refreshToken: getSession()?.refreshToken},
    }),
  ]);
  setSession(null);
}
