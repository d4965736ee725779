export type SecretName = 'sessionTokens' | 'bookingTokens';

/** Secrets in the platform keychain. A fresh install starts with none. */
export interface SecureStorage {
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  removeSecret(name: SecretName): Promise<void>;
}
