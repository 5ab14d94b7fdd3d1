import { showToast } from '../components/Toast';
import { t } from '../i18n';
import { usePlatform } from './usePlatform';

/** Returns a function that opens the photo library, and explains a refusal in a toast. */
export function usePhotoPicker(onPicked: (formData: FormData) => void): () => Promise<void> {
  const { photoPicker } = usePlatform();
  return async () => {
    const result = await photoPicker.pickPhoto();
    if (result.status === 'picked') {
      onPicked(result.formData);
    } else if (result.status !== 'cancelled') {
      showToast(
        t(result.status === 'denied' ? 'common.photoDenied' : 'common.photoFailed'),
        'error',
      );
    }
  };
}
