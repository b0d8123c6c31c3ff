export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface UploadResponse {
  status: number;
  text: string;
  getHeader: (name: string) => string | null;
}

export interface ImageService {
  /** Lets the user choose a photo, and resolves with the URI of a JPEG copy, or null when they cancel. */
  pickImage: () => Promise<string | null>;
  /** Posts the image as the multipart field `file`. Rejects only when there is no response. */
  uploadImage: (imageUri: string, request: UploadRequest) => Promise<UploadResponse>;
}
