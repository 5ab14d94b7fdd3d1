import { type ImagePickerResponse, launchImageLibrary } from 'react-native-image-picker';
import { nativePhotoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test.each<[ImagePickerResponse, string]>([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others' }, 'failed'],
])('maps %j to the status %s', async (response, status) => {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);

  expect(await nativePhotoPicker.pickPhoto()).toEqual({ status });
});

test('puts the picked file in the file part', async () => {
  const appendPart = jest.spyOn(FormData.prototype, 'append');
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{ uri: 'file:///a.png', fileName: 'a.png', type: 'image/png' }],
  });

  await nativePhotoPicker.pickPhoto();

  expect(appendPart).toHaveBeenCalledWith('file', {
    uri: 'file:///a.png',
    name: 'a.png',
    type: 'image/png',
  });
});
