import type { ImageService } from '../imageService';

export const deviceImageService: ImageService = { pickImage: async () => null };
