import NetInfo from '@react-native-community/netinfo';
import type {NetworkStatus} from '../NetworkStatus';

export function createNativeNetworkStatus(apiBaseUrl: string): NetworkStatus {
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    // Any response proves that the server is reachable, even a 503.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
