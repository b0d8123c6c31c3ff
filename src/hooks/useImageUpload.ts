import { useEffect, useRef, useState } from 'react';

import type { Image } from '@/api/schema';
import { uploadImage } from '@/api/uploadImage';
import { useServices } from '@/services/ServicesContext';

/** A picked image that the server has not stored. It has an `error` once its upload has failed. */
interface PendingImage {
  uri: string;
  fraction: number;
  error?: unknown;
}

export type ImageUpload = ReturnType<typeof useImageUpload>;

/** Runs one upload at a time. A new one, or unmounting, aborts the one before. */
export function useImageUpload() {
  const services = useServices();
  const [pendingImage, setPendingImage] = useState<PendingImage | null>(null);
  const latestUpload = useRef<{ controller: AbortController; result: Promise<boolean> }>(null);
  useEffect(() => () => latestUpload.current?.controller.abort(), []);

  function cancelUpload() {
    latestUpload.current?.controller.abort();
    latestUpload.current = null;
    setPendingImage(null);
  }

  function startUpload(uri: string, onUploaded: (image: Image) => void) {
    cancelUpload();
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number) => {
      if (!signal.aborted) setPendingImage({ uri, fraction });
    };
    onProgress(0);
    const result = uploadImage(services, uri, { signal, onProgress }).then(
      (image) => {
        if (signal.aborted) return false;
        onUploaded(image);
        setPendingImage(null);
        return true;
      },
      (error: unknown) => {
        if (!signal.aborted) setPendingImage({ uri, fraction: 0, error });
        return false;
      },
    );
    latestUpload.current = { controller, result };
  }

  /** Resolves with false when the latest upload has failed, or is aborted while waiting. */
  const waitForUpload = async () => (await latestUpload.current?.result) ?? true;

  return { pendingImage, startUpload, cancelUpload, waitForUpload };
}
