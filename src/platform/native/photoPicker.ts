import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../services/photoPicker';

const MAX_EDGE_PIXELS = 2048;

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const { assets, errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_EDGE_PIXELS,
      maxHeight: MAX_EDGE_PIXELS,
      // Converts HEIC, which the server does not decode, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      return { status: errorCode === 'permission' ? 'denied' : 'failed' };
    }
    const asset = assets?.[0];
    if (!asset?.uri) {
      return { status: 'cancelled' };
    }
    const formData = new FormData();
    const filePart: unknown = {
      uri: asset.uri,
      name: asset.fileName ?? 'photo',
      type: asset.type ?? 'image/jpeg',
    };
    // React Native's FormData reads the file that `uri` names, in place of a Blob.
    formData.append('file', filePart as Blob);
    return { status: 'picked', formData };
  },
};
