import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { http } from '../../src/shared/api/client';
import { newId } from '../../src/shared/api/new-id';
import { pathsIn } from '../../src/shared/api/paths';
import { refreshAll } from '../../src/shared/api/query-client';
import { takeInterruptedForm } from '../../src/shared/photos/interruption';
import { endSession } from '../../src/shared/session';
import { goWhenReady } from '../../src/shared/session/destination';
import { durable } from '../../src/shared/storage/durable';
import { demo, launch, relaunch, tap } from './support/launch';

const type = async (label, text) =>
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);

const { intent } = jest.requireMock('expo-linking');
const INVITE = 'https://sullam.example.org/join/K7M2P9QX';

async function openCamera(until = launchCameraAsync) {
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  await tap('Camera');
  await waitFor(() => expect(until).toHaveBeenCalled());
  android.restore();
}

// As in ImagePickerModule.kt, a call is never answered once its Activity has gone.
let endCall;
afterEach(async () => endCall?.({ canceled: true }));
function leaveForCamera() {
  launchCameraAsync.mockReturnValueOnce(new Promise((resolve) => (endCall = resolve)));
  return openCamera();
}

/** The result then waits to be taken once. */
async function dieBehindCamera(beforeLaunch) {
  await leaveForCamera();
  beforeLaunch?.();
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

test('the invite link that Android repeats after the camera does not replace the form', async () => {
  await launch();
  intent.url = INVITE;
  relaunch();
  await screen.findByDisplayValue(/K7M2/);
  fireEvent.press(screen.getByLabelText('Back'));
  await tap('New expense');
  await type('Amount', '730');
  // A restored Activity has the intent that first started it.
  await dieBehindCamera(() => (intent.url = INVITE));
  expect(screen.getByDisplayValue('730')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue(/K7M2/, { includeHiddenElements: true })).toBeNull();
});

test('a form comes back without its photo too, and a picker left open is freed by a reload', async () => {
  await launch();
  await tap('New expense');
  await type('Amount', '730');
  await leaveForCamera();
  relaunch();
  await screen.findByDisplayValue('730');

  // The module's `isPickerOpen` is still set, so it would answer "cancelled" and open nothing.
  await type('Amount', '740');
  await openCamera(reloadAppAsync);
  expect(launchCameraAsync).toHaveBeenCalledTimes(1);
  relaunch();
  expect(await screen.findByDisplayValue('740')).toBeOnTheScreen();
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
  intent.url = INVITE;
  relaunch();
  expect(await screen.findByDisplayValue(/K7M2.?P9QX/)).toBeOnTheScreen();
});

test("a waiting form opens for no other account, and goes with its owner's session", async () => {
  await launch();
  await tap('New expense');
  await type('Amount', '730');
  await leaveForCamera();
  const form = await durable.getItem('interrupted-form');
  await durable.setItem('interrupted-form', form.replace(demo.user.id, newId()));
  expect(await takeInterruptedForm()).toBeNull();

  await durable.setItem('interrupted-form', form);
  await act(() => endSession());
  await waitFor(async () => expect(await durable.getItem('interrupted-form')).toBeNull());
});
