import {buildSession} from '../factories/accounts';
import {createFakeDevice} from '../fakes/createFakeDevice';

/** A device on which an earlier run of the app stored this session. */
export function createSignedInDevice(
  {user, accessToken, refreshToken} = buildSession(),
  device = createFakeDevice(),
) {
  device.secureStorage.secrets.set(
    'sessionTokens',
    JSON.stringify({accessToken, refreshToken}),
  );
  // redux-persist serializes each field of a slice separately.
  device.keyValueStorage.items.set(
    'persist:session',
    JSON.stringify({user: JSON.stringify(user)}),
  );
  return device;
}
