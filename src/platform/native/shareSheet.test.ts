import Share from 'react-native-share';
import { nativeShareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares an image as a PNG that the user may dismiss', async () => {
  await nativeShareSheet.shareImage({ dataUri: 'data:image/png;base64,AA==', fileName: 'stats' });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'data:image/png;base64,AA==',
    type: 'image/png',
    filename: 'stats',
    failOnCancel: false,
    useInternalStorage: true,
  });
});

test('encodes a JSON file as UTF-8', async () => {
  await nativeShareSheet.shareJsonFile({ content: 'Köln', fileName: 'export' });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'data:application/json;base64,IkvDtmxuIg==' }),
  );
});
