export interface ImageService {
  /** Lets the user choose a photo, and resolves with the URI of a JPEG copy, or null when they cancel. */
  pickImage: () => Promise<string | null>;
}
