import {useSignInController, type SignInController} from './SignInContext';

/**
 * The returned function opens the sign-in sheet over the caller's screen. It resolves
 * to true once the user is signed in, at once if they already are, and to false if they
 * close the sheet.
 */
export function useRequireSignIn(): SignInController['requireSignIn'] {
  return useSignInController().requireSignIn;
}
