import {createNativeSecureStorage} from '../../../src/device/native/createNativeSecureStorage';
import {createFakeKeyValueStorage} from '../../fakes/createFakeKeyValueStorage';

type Options = {service: string};

const mockKeychain = new Map<string, string>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getAllGenericPasswordServices: async () => [...mockKeychain.keys()],
  getGenericPassword: async (options: Options) =>
    mockKeychain.has(options.service) && {
      password: mockKeychain.get(options.service),
    },
  setGenericPassword: async (_name: string, value: string, options: Options) =>
    mockKeychain.set(options.service, value),
  resetGenericPassword: async (options: Options) =>
    mockKeychain.delete(options.service),
}));

async function createStorageAfterSignIn() {
  const storage = createFakeKeyValueStorage();
  await createNativeSecureStorage(storage).setSecret('sessionTokens', 'tokens');
  return storage;
}

beforeEach(() => mockKeychain.clear());

test('keeps a secret across a restart', async () => {
  const secrets = createNativeSecureStorage(await createStorageAfterSignIn());

  expect(await secrets.getSecret('sessionTokens')).toBe('tokens');
});

test('discards the secrets of an earlier installation', async () => {
  await createStorageAfterSignIn();

  const secrets = createNativeSecureStorage(createFakeKeyValueStorage());

  expect(await secrets.getSecret('sessionTokens')).toBeNull();
});

test('keeps a secret when a read of the install marker fails', async () => {
  const storage = await createStorageAfterSignIn();
  const secrets = createNativeSecureStorage(storage);
  storage.setReadsFailing(true);
  await expect(secrets.getSecret('sessionTokens')).rejects.toThrow();

  storage.setReadsFailing(false);

  expect(await secrets.getSecret('sessionTokens')).toBe('tokens');
});
