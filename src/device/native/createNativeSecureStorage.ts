import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {KeyValueStorage} from '../KeyValueStorage';
import type {SecureStorage} from '../SecureStorage';

const INSTALL_MARKER_KEY = 'installMarker';

export function createNativeSecureStorage(
  storage: KeyValueStorage,
): SecureStorage {
  let preparation: Promise<void> | null = null;

  function prepareKeychain(): Promise<void> {
    preparation ??= removeStaleSecrets(storage).catch(error => {
      preparation = null;
      throw error;
    });
    return preparation;
  }

  return {
    getSecret: async service => {
      await prepareKeychain();
      const credentials = await getGenericPassword({service});
      return credentials ? credentials.password : null;
    },
    setSecret: async (service, value) => {
      await prepareKeychain();
      const result = await setGenericPassword(service, value, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`The keychain did not store secret '${service}'`);
      }
    },
    removeSecret: async service => {
      await prepareKeychain();
      await resetGenericPassword({service});
    },
  };
}

/** The iOS keychain survives a reinstall, and the marker in `storage` does not. */
async function removeStaleSecrets(storage: KeyValueStorage): Promise<void> {
  if ((await storage.getItem(INSTALL_MARKER_KEY)) !== null) {
    return;
  }
  const services = await getAllGenericPasswordServices();
  await Promise.all(services.map(service => resetGenericPassword({service})));
  await storage.setItem(INSTALL_MARKER_KEY, 'true');
}
