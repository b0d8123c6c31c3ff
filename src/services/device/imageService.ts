import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import type { ImageService } from '../imageService';
import { postFormData } from '../postFormData';

const MAXIMUM_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.9;

/** The server does not read HEIC, and a full-size photo would upload slowly. */
async function convertToJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAXIMUM_SIDE_PIXELS) {
    context.resize({ [width > height ? 'width' : 'height']: MAXIMUM_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // The garbage collector does not see the size of a native bitmap.
    image.release();
    context.release();
  }
}

export const deviceImageService: ImageService = {
  // The system's photo picker runs outside the app, so it needs no permission.
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0] ? convertToJpeg(assets[0]) : null;
  },

  uploadImage(uri, request) {
    const formData = new FormData();
    // React Native streams a part with a `uri` from disk. The DOM's types know only Blob.
    formData.append('file', { uri, name: 'image.jpg', type: 'image/jpeg' } as unknown as Blob);
    return postFormData(formData, request);
  },
};
