import Share from 'react-native-share';
import type { ShareSheet } from '../services/shareSheet';

export const nativeShareSheet: ShareSheet = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareImage({ dataUri, fileName }) {
    await Share.open({
      url: dataUri,
      type: 'image/png',
      filename: fileName,
      failOnCancel: false,
      // Internal storage needs no permission on Android.
      useInternalStorage: true,
    });
  },
};
