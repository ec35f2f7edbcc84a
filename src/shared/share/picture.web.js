import { shareBytes } from './file';

const SCALE = 3;

export async function sharePicture(element, name) {
  const { domToBlob } = await import('modern-screenshot');
  await shareBytes(name, { mimeType: 'image/png' }, await domToBlob(element, { scale: SCALE }));
}
