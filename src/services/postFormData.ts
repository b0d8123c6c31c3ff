import type { UploadRequest, UploadResponse } from './imageService';

/** Counts from the last progress event, since a whole upload can take minutes on a slow connection. */
const IDLE_TIMEOUT_MS = 30_000;

/**
 * Uses XMLHttpRequest, because Expo's fetch reports no upload progress and does not read React
 * Native's `{ uri }` form parts. The platform sets Content-Type, with the multipart boundary.
 */
export function postFormData(
  formData: FormData,
  { url, headers, signal, onProgress }: UploadRequest,
): Promise<UploadResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    let timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);

    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
      if (total > 0) onProgress(loaded / total);
    };
    request.onload = () =>
      resolve({
        status: request.status,
        text: request.responseText,
        getHeader: (name) => request.getResponseHeader(name),
      });
    // Follows load, error, timeout and abort alike. After load, the promise is already resolved.
    request.onloadend = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', abortRequest);
      reject(new Error(`POST ${url} failed or was aborted`));
    };
    signal.addEventListener('abort', abortRequest);

    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.send(formData);
  });
}
