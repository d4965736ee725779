import {TurboModuleRegistry} from 'react-native';
import {resolveApiBaseUrl} from '../../../src/device/native/resolveApiBaseUrl';

function stubScriptUrl(scriptURL: string) {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({getConstants: () => ({scriptURL})});
}

afterEach(() => jest.restoreAllMocks());

test('uses the build setting without its trailing slash', () => {
  expect(resolveApiBaseUrl('https://api.example/')).toBe('https://api.example');
});

test("uses port 4000 of Metro's host when the build setting is empty", () => {
  stubScriptUrl('http://10.0.2.2:8081/index.bundle?platform=android');

  expect(resolveApiBaseUrl('')).toBe('http://10.0.2.2:4000');
});

test('throws when there is neither a build setting nor Metro', () => {
  stubScriptUrl('file:///Pahiya.app/main.jsbundle');

  expect(() => resolveApiBaseUrl('')).toThrow('PAHIYA_API_URL is empty');
});
