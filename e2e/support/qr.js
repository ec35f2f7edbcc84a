import jsQR from 'jsqr';
import { toDataURL } from 'qrcode';
import sharp from 'sharp';

export async function readQr(picture) {
  const { data, info } = await sharp(picture)
    .resize({ width: 1600 })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
}

/** Gives the page a camera that is looking at a QR code of this text. */
export async function holdUpQr(page, text) {
  await page.context().grantPermissions(['camera']);
  await page.evaluate(
    async (src) => {
      const image = Object.assign(new Image(), { src });
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 480 });
      setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 100);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    await toDataURL(text, { width: 480 }),
  );
}
