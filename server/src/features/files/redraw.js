import sharp from 'sharp';

// No upload is ever read twice.
sharp.cache(false);

// More than a page of small print needs. A larger photo is kept at this size.
const KEPT_PIXELS = 8_000_000;

/** The exit code of a process that could not decode its photo. */
export const UNREADABLE = 65;

export const imageAt = (path) =>
  sharp(path, { limitInputPixels: false, failOn: 'error', autoOrient: true });

/** The photo's bytes, upright, on white where it was transparent, and without location or other metadata. */
export async function redraw(path) {
  const image = imageAt(path).flatten({ background: 'white' });
  const { width, height } = (await image.metadata()).autoOrient;
  const scale = Math.sqrt(KEPT_PIXELS / (width * height));
  return (scale < 1 ? image.resize(Math.ceil(width * scale)) : image).toBuffer();
}
