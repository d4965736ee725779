// Must be first: Hermes has no `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';
import {useState} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeDevice} from './src/device/native/createNativeDevice';
import {resolveApiBaseUrl} from './src/device/native/resolveApiBaseUrl';

/** MainActivity and AppDelegate pass the PAHIYA_API_URL build setting as `apiUrl`. */
function Root({apiUrl}) {
  const [apiBaseUrl] = useState(() => resolveApiBaseUrl(apiUrl));
  const [device] = useState(() => createNativeDevice(apiBaseUrl));
  return <App device={device} apiBaseUrl={apiBaseUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
