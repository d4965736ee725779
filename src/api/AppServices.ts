import type {AxiosInstance} from 'axios';
import type {DeviceServices} from '../device/DeviceServices';
import type {TokenStore} from './createTokenStore';

/** Components get these from `useServices`; thunks, as their extra argument. */
export interface AppServices {
  device: DeviceServices;
  apiBaseUrl: string;
  httpClient: AxiosInstance;
  tokenStore: TokenStore;
  /** Resolves once every pending change of the persisted state is written. */
  flushStorage(): Promise<void>;
}
