import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Failure } from '../api/failure';
import { newId } from '../api/new-id';
import { unsentPhotos } from './unsent-photos';

// Enough to read a receipt, and far under the server's 10 MB.
const LONGEST_SIDE = 2000;
const QUALITY = 0.75;

async function toJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE)
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  return (
    await (await context.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })
  ).uri;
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

/** Keeps a picked photo as a JPEG, and gives its id. */
export async function keepPhoto(picked) {
  const id = newId();
  const uri = await toJpeg(picked).catch(failAs('not_a_photo'));
  await unsentPhotos.keep(id, uri).catch(failAs('device_full'));
  return id;
}
