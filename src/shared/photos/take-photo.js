import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Failure } from '../api/failure';
import { newId } from '../api/new-id';
import { formatOnWhite } from './on-white';
import { unsentPhotos } from './unsent-photos';

// Enough to read a receipt, and far under the server's 10 MB.
const LONGEST_SIDE = 2000;
// A long screenshot keeps a phone's width, within the most pixels that the server keeps.
const SHORTEST_SIDE = 1080;
const MOST_PIXELS = 8_000_000;
const QUALITY = 0.75;

function scaleFor({ width, height }) {
  const legible = Math.max(
    LONGEST_SIDE / Math.max(width, height),
    SHORTEST_SIDE / Math.min(width, height),
  );
  return Math.min(1, legible, Math.sqrt(MOST_PIXELS / (width * height)));
}

async function convert(picked) {
  const context = ImageManipulator.manipulate(picked.uri);
  const [width, height] = [picked.width, picked.height].map((side) =>
    Math.round(side * scaleFor(picked)),
  );
  const format = formatOnWhite(context, picked);
  if (scaleFor(picked) < 1) context.resize(width > height ? { width } : { height });
  return (await (await context.renderAsync()).saveAsync({ format, compress: QUALITY })).uri;
}

const failAs = (code) => () => Promise.reject(new Failure({ code }));

/** Takes or picks a photo. Gives `{ picked }`, `{ denied }`, or neither. */
export async function takePhoto(source) {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    return { denied: true };
  try {
    const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)({
      mediaTypes: 'images',
    });
    return { picked: assets?.[0] };
  } catch (error) {
    // The library's picker asks for no permission, except on older phones.
    if (/PERMISSION/.test(error?.code)) return { denied: true };
    throw new Failure({ code: 'not_a_photo' });
  }
}

/** The photo, if any, that Android delivered after it had ended the app. */
export const takePendingPhoto = async () => (await getPendingResultAsync())?.assets?.[0];

/** Keeps a picked photo scaled down, and gives its id. */
export async function keepPhoto(picked) {
  const id = newId();
  const uri = await convert(picked).catch(failAs('not_a_photo'));
  await unsentPhotos.keep(id, uri).catch(failAs('device_full'));
  return id;
}
