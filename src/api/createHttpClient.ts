import axios, {isAxiosError, type AxiosError, type AxiosInstance} from 'axios';
import {addConditionalRequests} from './addConditionalRequests';
import type {SessionTokens, TokenStore} from './createTokenStore';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The response is the same for everyone, so the request never waits for the keychain. */
    isPublic?: boolean;
    isRetry?: boolean;
  }
}

const REQUEST_TIMEOUT_MS = 15_000;

interface HttpClientOptions {
  baseUrl: string;
  tokenStore: TokenStore;
  getInstallationId: () => string;
  onSessionExpired: () => void;
}

export function createHttpClient({
  baseUrl,
  tokenStore,
  getInstallationId,
  onSessionExpired,
}: HttpClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    transitional: {clarifyTimeoutError: true, silentJSONParsing: false},
    paramsSerializer: serializeParameters,
  });
  let pendingRefresh: Promise<void> | undefined;

  async function refreshTokens(staleTokens: SessionTokens): Promise<void> {
    const freshTokens = await requestFreshTokens(client, staleTokens);
    // A sign-out or sign-in during the request takes precedence over its result.
    if (tokenStore.peekTokens() === staleTokens) {
      await tokenStore.saveTokens(freshTokens);
    }
  }

  // Axios runs request interceptors last to first, so this one sees the token.
  addConditionalRequests(client);

  client.interceptors.request.use(async config => {
    const tokens = config.isPublic
      ? tokenStore.peekTokens()
      : await tokenStore.loadTokens();
    config.headers.set('X-Installation-Id', getInstallationId());
    config.headers.set('Authorization', tokens && toBearerHeader(tokens), true);
    return config;
  });

  client.interceptors.response.use(undefined, async (error: unknown) => {
    const config = isUnauthorized(error) ? error.config : undefined;
    if (!config || config.isRetry || config.isPublic) {
      throw error;
    }
    const tokens = tokenStore.peekTokens();
    if (
      tokens &&
      config.headers.get('Authorization') === toBearerHeader(tokens)
    ) {
      await (pendingRefresh ??= refreshTokens(tokens).finally(() => {
        pendingRefresh = undefined;
      }));
    }
    if (!tokenStore.peekTokens()) {
      onSessionExpired();
    }
    // Without tokens the retry is a guest's request, which some routes accept.
    return client.request({...config, isRetry: true});
  });

  return client;
}

/** Resolves to null only if the server refuses the token; other failures reject. */
async function requestFreshTokens(
  client: AxiosInstance,
  {refreshToken}: SessionTokens,
): Promise<SessionTokens | null> {
  try {
    const {data} = await client.post<SessionTokens>(
      '/auth/refresh',
      {refreshToken},
      {isPublic: true},
    );
    return {accessToken: data.accessToken, refreshToken: data.refreshToken};
  } catch (error) {
    if (isUnauthorized(error)) {
      return null;
    }
    throw error;
  }
}

function isUnauthorized(error: unknown): error is AxiosError {
  return isAxiosError(error) && error.response?.status === 401;
}

function toBearerHeader({accessToken}: SessionTokens): string {
  return `Bearer ${accessToken}`;
}

/** Joins arrays with commas, as the API expects, and omits empty values. */
function serializeParameters(parameters: Record<string, unknown>): string {
  return Object.entries(parameters)
    .map(([name, value]) => [name, String(value ?? '')] as const)
    .filter(([, text]) => text !== '')
    .map(([name, text]) => `${name}=${encodeURIComponent(text)}`)
    .join('&');
}
