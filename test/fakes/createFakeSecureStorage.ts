import type {SecretName, SecureStorage} from '../../src/device/SecureStorage';
import {createFakeKeyValueStorage} from './createFakeKeyValueStorage';

export function createFakeSecureStorage(
  initialSecrets: Partial<Record<SecretName, string>> = {},
) {
  const {getItem, setItem, removeItem, items, ...failureControls} =
    createFakeKeyValueStorage(initialSecrets);

  const secureStorage: SecureStorage = {
    getSecret: getItem,
    setSecret: setItem,
    removeSecret: removeItem,
  };

  return {...secureStorage, ...failureControls, secrets: items};
}
