import { screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { sweepPhotos } from '../../src/shared/outbox/sweep-photos';
import { unsentPhotos } from '../../src/shared/photos/unsent-photos';
import { keepPhoto, takePhoto } from '../../src/shared/photos/take-photo';
import { durable } from '../../src/shared/storage/durable';
import { launch, tap } from './support/launch';

test('a denied camera explains itself and links to Settings', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await launch();
  await tap('New expense');
  await tap('Camera');
  await tap('Open Settings');
  expect(screen.getByText(/Sullam needs the camera/)).toBeOnTheScreen();
  expect([openSettings.mock.calls.length, launchCameraAsync.mock.calls.length]).toEqual([1, 0]);
});

test('a HEIC photo is scaled, made a JPEG, and kept out of the cache while an entry needs it', async () => {
  const keep = async (source) => keepPhoto((await takePhoto(source)).picked);
  const [id] = [await keep('library'), await keep('camera')];
  const { resize, image } = ImageManipulator.manipulate();
  expect(resize).toHaveBeenCalledWith({ height: 2000 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect((await unsentPhotos.open(id)).part).toEqual({
    uri: `file:///documents/photos/${id}.jpg`,
    name: `${id}.jpg`,
    type: 'image/jpeg',
  });

  await durable.setItem('outbox:someone:entry', JSON.stringify({ photoId: id }));
  await sweepPhotos();
  expect(await unsentPhotos.ids()).toHaveLength(2);
  await sweepPhotos(0);
  expect(await unsentPhotos.ids()).toEqual([id]);
});
