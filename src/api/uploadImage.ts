import type { UploadRequest } from '@/services/imageService';
import type { AppServices } from '@/services/types';
import { setSession, updateSession, useSessionStore } from '@/stores/session';

import { ApiError, parseApiError } from './ApiError';
import type { Image } from './schema';

/** Stores a picked image for the signed-in admin. Like the API client, it rejects with an ApiError. */
export async function uploadImage(
  { apiUrl, imageService }: AppServices,
  imageUri: string,
  options: Pick<UploadRequest, 'signal' | 'onProgress'>,
): Promise<Image> {
  const { session } = useSessionStore.getState();
  if (!session) throw new ApiError(401, { code: 'UNAUTHENTICATED', message: 'no session' });

  const { status, text, getHeader } = await imageService
    .uploadImage(imageUri, {
      ...options,
      url: `${apiUrl}/admin/media`,
      headers: { Authorization: `Bearer ${session.token}` },
    })
    .catch((error: unknown) => {
      throw new ApiError(0, {
        code: 'UNREACHABLE',
        message: `the upload got no response: ${String(error)}`,
      });
    });

  const renewedToken = getHeader('X-Renewed-Token');
  if (renewedToken) updateSession(session.user.id, { token: renewedToken });
  if (status < 400) return JSON.parse(text);

  const error = parseApiError(status, text);
  const isCurrentToken = session.token === useSessionStore.getState().session?.token;
  if (error.code === 'UNAUTHENTICATED' && isCurrentToken) setSession(null);
  throw error;
}
