import type { Image } from '@/api/schema';
import type { ImageService, UploadRequest, UploadResponse } from '@/services/imageService';

export const uploadedImage: Image = {
  id: 'image-uploaded',
  path: '/media/uploaded.jpg',
  thumbnailPath: '/media/uploaded-thumbnail.jpg',
};

interface FakeUpload extends UploadRequest {
  respond: (status: number, body: object) => void;
  loseConnection: () => void;
}

/** Each upload stays pending until the test settles it. */
export class FakeImageService implements ImageService {
  readonly uploads: FakeUpload[] = [];

  pickImage = jest.fn(async (): Promise<string | null> => 'file:///cache/picked.jpg');

  uploadImage(_imageUri: string, request: UploadRequest): Promise<UploadResponse> {
    return new Promise((resolve, reject) => {
      request.signal.addEventListener('abort', () => reject(new Error('upload aborted')));
      this.uploads.push({
        ...request,
        respond: (status, body) =>
          resolve({ status, text: JSON.stringify(body), getHeader: () => null }),
        loseConnection: () => reject(new Error('connection lost')),
      });
    });
  }
}
