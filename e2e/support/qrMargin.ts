import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

const WHITE_THRESHOLD = 250;

/** Decodes the QR code in `picture`, and returns the width of the white margin around it in modules. */
export function measureQrMargin(picture: Buffer): number {
  const { data, width, height } = PNG.sync.read(picture);
  const code = decodeQrCode(new Uint8ClampedArray(data), width, height);
  if (!code) throw new Error('picture contains no decodable QR code');
  const { topLeftCorner, topRightCorner, bottomLeftCorner } = code.location;
  const [left, right] = [Math.round(topLeftCorner.x), Math.round(topRightCorner.x)];
  const [top, bottom] = [Math.round(topLeftCorner.y), Math.round(bottomLeftCorner.y)];

  const isWhite = (x: number, y: number) => {
    const offset = (y * width + x) * 4;
    const isInside = x >= 0 && x < width && y >= 0 && y < height;
    return isInside && data.subarray(offset, offset + 3).every((value) => value >= WHITE_THRESHOLD);
  };
  const isRingWhite = (distance: number) => {
    const [minimumX, maximumX] = [left - distance, right - 1 + distance];
    const [minimumY, maximumY] = [top - distance, bottom - 1 + distance];
    for (let x = minimumX; x <= maximumX; x += 1) {
      if (!isWhite(x, minimumY) || !isWhite(x, maximumY)) return false;
    }
    for (let y = minimumY; y <= maximumY; y += 1) {
      if (!isWhite(minimumX, y) || !isWhite(maximumX, y)) return false;
    }
    return true;
  };

  // The first ring is skipped: the code's antialiased edge can reach into it.
  let marginPixels = 1;
  while (isRingWhite(marginPixels + 1)) marginPixels += 1;
  const moduleCount = 17 + 4 * code.version;
  return marginPixels / ((right - left) / moduleCount);
}
