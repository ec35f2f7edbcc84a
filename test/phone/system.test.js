import { act, screen, waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import {
  addNotificationResponseReceivedListener,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { deleteItemAsync } from 'expo-secure-store';
import { checkForUpdateAsync, fetchUpdateAsync, reloadAsync, useUpdates } from 'expo-updates';
import { endSession } from '../../src/shared/session';
import { durable } from '../../src/shared/storage/durable';
import { demo, launch, tap } from './support/launch';

test('an update is fetched at launch, and its restart is offered outside forms only', async () => {
  checkForUpdateAsync.mockResolvedValueOnce({ isAvailable: true });
  useUpdates.mockReturnValue({ isUpdatePending: true });
  await launch();
  expect([fetchUpdateAsync.mock.calls.length, reloadAsync.mock.calls.length]).toEqual([1, 0]);
  await tap('Restart');
  expect(reloadAsync).toHaveBeenCalledTimes(1);
  await tap('New expense');
  await screen.findByText('Save expense');
  expect(screen.queryByText('Restart')).toBeNull();
});

test('the background task shows what is new once, and a tap opens its entry', async () => {
  await launch();
  await waitFor(() =>
    expect(registerTaskAsync).toHaveBeenCalledWith('sullam-news', { minimumInterval: 15 }),
  );
  const [task] = jest.requireMock('expo-task-manager').tasks;
  await durable.setItem(`news:${demo.user.id}`, '1');
  expect([await task(), await task()]).toEqual([1, 1]);
  const shown = scheduleNotificationAsync.mock.calls.map(([notice]) => notice);
  expect(new Set(shown.map(({ identifier }) => identifier)).size).toBe(shown.length);

  const { content } = shown.find((notice) =>
    /sent EGP\s500 for you to confirm/.test(notice.content.body),
  );
  act(() =>
    addNotificationResponseReceivedListener.mock.calls[0][0]({
      notification: { request: { content } },
    }),
  );
  expect(await screen.findByText(/تحويل من حساب زوجي/)).toBeOnTheScreen();
});

test('with no store plugged in, the subscription screen says so', async () => {
  await launch();
  await tap('Settings');
  await tap('Subscription');
  expect(await screen.findByText(/Plans cannot be bought in the app yet/)).toBeOnTheScreen();
});

test('the token is kept in the keychain alone, and goes with the cache at sign-out', async () => {
  await launch();
  expect(JSON.stringify(await durable.readUnder(''))).not.toContain(demo.token);
  await act(endSession);
  expect(deleteItemAsync).toHaveBeenCalledWith('sullam.token', expect.anything());
  await waitFor(async () =>
    expect(JSON.stringify(await durable.readUnder(''))).not.toContain(demo.building.id),
  );
});
