import decodeQrCode from 'jsqr';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Camera, PermissionStatus, ScannerViewProps } from '@/services/types';

const FRAME_INTERVAL_MS = 150;

function decodeImage(image: CanvasImageSource, width: number, height: number): string | undefined {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context || width === 0) return undefined;
  context.drawImage(image, 0, 0);
  return decodeQrCode(context.getImageData(0, 0, width, height).data, width, height, {
    inversionAttempts: 'dontInvert',
  })?.data;
}

/** Scans the webcam's picture, and also a screenshot that is pasted into the page. */
function ScannerView({ onScan }: Readonly<ScannerViewProps>) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportText = useEffectEvent((text: string | undefined) => text && onScan(text));

  useEffect(() => {
    const video = videoRef.current!;
    // Without a webcam the view stays dark, and pasting still works.
    const stream = openWebcam().catch(() => null);
    void stream.then((openedStream) => (video.srcObject = openedStream));
    const timer = setInterval(
      () =>
        video.videoWidth > 0 && reportText(decodeImage(video, video.videoWidth, video.videoHeight)),
      FRAME_INTERVAL_MS,
    );

    async function scanPastedImage({ clipboardData }: ClipboardEvent) {
      const file = clipboardData?.files[0];
      const bitmap = file && (await createImageBitmap(file));
      if (bitmap) reportText(decodeImage(bitmap, bitmap.width, bitmap.height));
    }
    document.addEventListener('paste', scanPastedImage);

    return () => {
      clearInterval(timer);
      document.removeEventListener('paste', scanPastedImage);
      void stream.then((openedStream) => openedStream && stopStream(openedStream));
    };
  }, []);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

const openWebcam = async () => navigator.mediaDevices.getUserMedia({ video: true });

const stopStream = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

async function requestPermission(): Promise<PermissionStatus> {
  try {
    stopStream(await openWebcam());
    return 'granted';
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'granted';
  }
}

export const browserCamera: Camera = {
  ScannerView,
  getPermission: requestPermission,
  requestPermission,
};
