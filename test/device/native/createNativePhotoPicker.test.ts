import {launchImageLibrary} from 'react-native-image-picker';
import {createNativePhotoPicker} from '../../../src/device/native/createNativePhotoPicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

test('returns at most maxCount photos when the picker ignores the limit', async () => {
  const first = {uri: 'file:///1.jpg', width: 4, height: 3};
  const second = {...first, uri: 'file:///2.jpg'};
  jest.mocked(launchImageLibrary).mockResolvedValue({assets: [first, second]});

  const result = await createNativePhotoPicker().pickFromGallery(1);

  expect(result).toEqual({status: 'picked', photos: [first]});
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'others'}, 'unavailable'],
] as const)('resolves the response %j as %s', async (response, status) => {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);

  expect(await createNativePhotoPicker().pickFromGallery(1)).toEqual({status});
});
