declare global {
  interface Window {
    showToFakeWebcam: (base64Png: string | null) => Promise<void>;
  }
}

/** Runs in the page. Replaces the webcam with a video of a dim room, in which a test can hold up a picture. */
export function installFakeWebcam(isDenied: boolean): void {
  const canvas = Object.assign(document.createElement('canvas'), { width: 585, height: 1266 });
  const context = canvas.getContext('2d')!;
  let picture: ImageBitmap | null = null;

  window.showToFakeWebcam = async (base64Png) => {
    const bytes =
      base64Png && Uint8Array.from(atob(base64Png), (character) => character.charCodeAt(0));
    picture = bytes ? await createImageBitmap(new Blob([bytes])) : null;
  };

  navigator.mediaDevices.getUserMedia = async () => {
    if (isDenied) throw new DOMException('Permission denied', 'NotAllowedError');
    const stream = canvas.captureStream();
    const timer = setInterval(() => {
      if (!stream.active) clearInterval(timer);
      context.fillStyle = '#3d1a33';
      context.fillRect(0, 0, canvas.width, canvas.height);
      if (picture)
        context.drawImage(picture, 180, 200, 225, (225 * picture.height) / picture.width);
    }, 150);
    return stream;
  };
}
