import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { http } from '../../src/shared/api/client';
import { noStoreBilling } from '../../src/shared/billing';
import { useOutbox } from '../../src/shared/outbox';
import phone from '../upgrade/1.0.0/phone.json';
import { push, tap } from './support/launch';

test('what release 1.0.0 stored on a phone opens offline, with its language and its queue', async () => {
  http.defaults.adapter = () => Promise.reject(new Error('No signal'));
  await AsyncStorage.multiSet(Object.entries(phone));
  render(<App billing={noStoreBilling} push={push} />);
  await tap('Settings');
  await tap('Sync');
  expect((await screen.findAllByText(/Salmiya Tower/)).length).toBeGreaterThan(0);
  expect(useOutbox.getState().entries).toHaveLength(40);
});
