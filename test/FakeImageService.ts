import type { ImageService } from '@/services/imageService';

export class FakeImageService implements ImageService {
  pickImage = jest.fn(async () => null);
}
