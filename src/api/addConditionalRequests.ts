import {isAxiosError, type AxiosInstance} from 'axios';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The response whose ETag this request sends in `If-None-Match`. */
    storedResponse?: StoredResponse;
  }
}

const MAX_RESPONSE_COUNT = 50;

interface StoredResponse {
  etag: string;
  data: unknown;
}

/**
 * Private responses are `no-store`, which keeps them out of the phone's HTTP disk
 * cache. This keeps them in memory instead, so that an unchanged poll gets a 304.
 * They are dropped when the access token rotates or is removed.
 */
export function addConditionalRequests(client: AxiosInstance): void {
  const responsesByUri = new Map<string, StoredResponse>();
  let currentAuthorization: unknown;

  client.interceptors.request.use(config => {
    const authorization = config.headers.get('Authorization');
    if (authorization !== currentAuthorization) {
      currentAuthorization = authorization;
      responsesByUri.clear();
    }
    if (config.method === 'get') {
      config.storedResponse = responsesByUri.get(client.getUri(config));
      config.headers.set('If-None-Match', config.storedResponse?.etag, true);
    }
    return config;
  });

  client.interceptors.response.use(
    response => {
      const {config, headers, data} = response;
      if (
        config.method === 'get' &&
        config.headers.get('Authorization') === currentAuthorization &&
        headers['cache-control'] === 'no-store'
      ) {
        if (responsesByUri.size >= MAX_RESPONSE_COUNT) {
          responsesByUri.clear();
        }
        responsesByUri.set(client.getUri(config), {etag: headers.etag, data});
      }
      return response;
    },
    (error: unknown) => {
      const response = isAxiosError(error) ? error.response : undefined;
      if (response?.status !== 304 || !response.config.storedResponse) {
        throw error;
      }
      return {...response, data: response.config.storedResponse.data};
    },
  );
}
