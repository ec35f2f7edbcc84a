import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { http } from '../../src/shared/api/client';
import { newId } from '../../src/shared/api/new-id';
import { pathsIn } from '../../src/shared/api/paths';
import { refreshAll } from '../../src/shared/api/query-client';
import { goWhenReady } from '../../src/shared/session/destination';
import { durable } from '../../src/shared/storage/durable';
import { demo, launch, relaunch, tap } from './support/launch';

const type = async (label, text) =>
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);

async function openCamera() {
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  await tap('Camera');
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
  android.restore();
}

/** As in ImagePickerModule.kt: the call is never answered, and its result waits to be taken once. */
async function dieBehindCamera() {
  launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  await openCamera();
  const assets = [{ uri: 'file:///cache/ImagePicker/1.jpeg', width: 3024, height: 4032 }];
  getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets });
  relaunch();
  await screen.findByLabelText('Remove photo');
}

test('an expense outlives the app behind the camera, with its split, and gets its photo once', async () => {
  await launch();
  await tap('New expense');
  await type('Amount', '730');
  fireEvent.press(await screen.findByRole('switch', { name: /Charge it/ }));
  await screen.findByRole('switch', { name: /Charge it/, checked: true });
  await dieBehindCamera();
  expect(screen.getByDisplayValue('730')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Charge it/ })).toBeChecked();
  expect(await durable.getItem('interrupted-form')).toBeNull();

  fireEvent.press(screen.getByLabelText('Back'));
  await tap('Discard');
  await screen.findByText('Latest expenses');
  await tap('New expense');
  await screen.findByText('Save expense');
  expect(screen.queryByDisplayValue('730')).toBeNull();
  expect(getPendingResultAsync).toHaveBeenCalledTimes(1);
});

test('so does a payment, for the unit that was chosen in it', async () => {
  await launch();
  goWhenReady({ route: ['RecordPayment'] });
  const [unit] = await screen.findAllByRole('radio');
  fireEvent.press(unit);
  await type('Amount', '415');
  const chosen = screen.getByLabelText(/^Unit: /).props.accessibilityLabel;
  await dieBehindCamera();
  expect(screen.getByDisplayValue('415')).toBeOnTheScreen();
  expect(screen.getByLabelText(chosen)).toBeOnTheScreen();
});

test("and a usual bill's sheet", async () => {
  await launch();
  const bill = { id: newId(), name: 'Gardener', category: 'other' };
  await http.post(pathsIn(demo.building).usualBills(), bill, {
    headers: { Authorization: `Bearer ${demo.token}`, 'Idempotency-Key': newId() },
  });
  await refreshAll();
  goWhenReady({ route: ['UsualBills'] });
  fireEvent.press(await screen.findByLabelText(/: .Gardener/));
  await type('Amount', '95');
  await dieBehindCamera();
  expect(screen.getByDisplayValue('95')).toBeOnTheScreen();
  expect(screen.getByText(/Gardener/)).toBeOnTheScreen();
});

test('a camera that answers leaves nothing to reopen', async () => {
  await launch();
  await tap('New expense');
  await screen.findByText('Camera');
  await openCamera();
  await screen.findByLabelText('Remove photo');
  expect(await durable.getItem('interrupted-form')).toBeNull();
});

test('an invite link that starts a new Activity in a running app is followed', async () => {
  await launch();
  // LinkingReactActivityLifecycleListener.kt stores it. React Native sends `url` only on a new intent.
  jest.requireMock('expo-linking').intent.url = 'https://sullam.example.org/join/K7M2P9QX';
  relaunch();
  expect(await screen.findByDisplayValue(/K7M2.?P9QX/)).toBeOnTheScreen();
});
