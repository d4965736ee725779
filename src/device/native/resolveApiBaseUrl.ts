import {TurboModuleRegistry, type TurboModule} from 'react-native';

const DEV_SERVER_PORT = 4000;

interface SourceCodeModule extends TurboModule {
  getConstants(): {scriptURL: string};
}

/** Only a debug build can have an empty `apiUrl`; it then uses Metro's host. */
export function resolveApiBaseUrl(apiUrl: string): string {
  if (apiUrl) {
    return apiUrl.replace(/\/+$/, '');
  }
  const {scriptURL} =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  const metroHost = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1];
  if (!metroHost) {
    throw new Error(
      `PAHIYA_API_URL is empty and scriptURL '${scriptURL}' has no Metro host`,
    );
  }
  return `http://${metroHost}:${DEV_SERVER_PORT}`;
}
