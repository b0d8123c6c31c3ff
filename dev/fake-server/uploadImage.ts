import type { Image } from '@/api/schema';
import type { ImageService } from '@/services/imageService';

/** Accepts every image without sending it. Its paths are the local URI, which loads while `apiUrl` is ''. */
export const uploadImageToFakeServer: ImageService['uploadImage'] = async (imageUri) => {
  const image: Image = { id: imageUri, path: imageUri, thumbnailPath: imageUri };
  return { status: 201, text: JSON.stringify(image), getHeader: () => null };
};
