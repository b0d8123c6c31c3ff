import type { ImageService } from '@/services/imageService';
import { postFormData } from '@/services/postFormData';

/** Uploads the chosen file as it is, without the phone's conversion. */
export const browserImageService: ImageService = {
  pickImage: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/jpeg,image/png,image/webp';
      input.onchange = () => resolve(input.files?.[0] ? URL.createObjectURL(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),

  async uploadImage(uri, request) {
    const formData = new FormData();
    formData.append('file', await (await fetch(uri)).blob(), 'image');
    return postFormData(formData, request);
  },
};
