import type { ImageService } from '@/services/imageService';

export const browserImageService: ImageService = { pickImage: async () => null };
