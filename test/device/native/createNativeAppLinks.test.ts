import {Linking} from 'react-native';
import {createNativeAppLinks} from '../../../src/device/native/createNativeAppLinks';

test('resolves to false when no app handles the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity'));

  expect(await createNativeAppLinks().openUrl('tel:+919876543210')).toBe(false);
});

test('converts an https link that opened the app to the app scheme', async () => {
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValue('https://links.example/l/42');

  expect(await createNativeAppLinks().getInitialUrl()).toBe('pahiya://l/42');
});
