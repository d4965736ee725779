import {createContext, useContext} from 'react';

export interface SignInOptions {
  /** Replaces "Verify" on the code step, for example with "Verify and publish". */
  submitLabel?: string;
  /** Prefills the number. */
  phone?: string;
}

export interface SignInRequest extends SignInOptions {
  isSessionExpired?: boolean;
}

export interface SignInController {
  /** Non-null while the sheet is open. */
  request: SignInRequest | null;
  requireSignIn(options?: SignInOptions): Promise<boolean>;
  finishRequest(isSignedIn: boolean): void;
}

export const SignInContext = createContext<SignInController | null>(null);

export function useSignInController(): SignInController {
  const controller = useContext(SignInContext);
  if (!controller) {
    throw new Error('useSignInController requires a SignInProvider');
  }
  return controller;
}
