import type { PhotoPicker } from '@platform/services/photoPicker';

export const browserPhotoPicker: PhotoPicker = {
  pickPhoto() {
    const form = document.createElement('form');
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      name: 'file',
      accept: 'image/*',
    });
    form.append(input);
    return new Promise(resolve => {
      input.onchange = () => resolve({ status: 'picked', formData: new FormData(form) });
      input.oncancel = () => resolve({ status: 'cancelled' });
      input.click();
    });
  },
};
