import { act, waitFor } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { deleteItemAsync, getItemAsync } from 'expo-secure-store';
import { queryClient } from '../../src/shared/api/query-client';
import { useSession } from '../../src/shared/session';
import { demo, launch } from './support/launch';

// The app starts, and subscribes, once for all of this file's tests.
let onChange;
addNetworkStateListener.mockImplementation((listener) => (onChange = listener));

test('a keychain that cannot be read at launch signs nobody out', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('The keystore is busy'));
  await launch();
  expect(useSession.getState()).toMatchObject({ token: demo.token, user: { id: demo.user.id } });
  expect(deleteItemAsync).not.toHaveBeenCalled();
});

test('a change of signal strength fetches nothing, and a reconnection does', async () => {
  await launch();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  act(() => onChange({ isConnected: true }));
  expect(queryClient.isFetching()).toBe(0);
  act(() => [false, true].forEach((isConnected) => onChange({ isConnected })));
  expect(queryClient.isFetching()).toBeGreaterThan(0);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
});
