import type {SecureStorage} from '../device/SecureStorage';

export interface SessionTokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  /** Reads the keychain once. A failed read rejects, and the next call reads again. */
  loadTokens(): Promise<SessionTokens | null>;
  /** Returns at once: null until the keychain has been read. */
  peekTokens(): SessionTokens | null;
  /** `null` removes the tokens. If the keychain fails, the change lasts until the app closes. */
  saveTokens(tokens: SessionTokens | null): Promise<void>;
}

export function createTokenStore(secureStorage: SecureStorage): TokenStore {
  let currentTokens: SessionTokens | null | undefined;
  let pendingRead: Promise<void> | undefined;

  async function readKeychain(): Promise<void> {
    try {
      const secret = await secureStorage.getSecret('sessionTokens');
      // Tokens saved during the read are newer than the stored ones.
      if (currentTokens === undefined) {
        currentTokens = secret ? JSON.parse(secret) : null;
      }
    } finally {
      pendingRead = undefined;
    }
  }

  return {
    async loadTokens() {
      if (currentTokens === undefined) {
        await (pendingRead ??= readKeychain());
      }
      return currentTokens ?? null;
    },
    peekTokens: () => currentTokens ?? null,
    async saveTokens(tokens) {
      currentTokens = tokens;
      await Promise.allSettled([
        tokens
          ? secureStorage.setSecret('sessionTokens', JSON.stringify(tokens))
          : secureStorage.removeSecret('sessionTokens'),
      ]);
    },
  };
}
