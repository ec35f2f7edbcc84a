import { waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { launch, tap } from './support/launch';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'cGljdHVyZQ==') }));

test("the month's summary reaches the share sheet as a named picture", async () => {
  await launch();
  await tap("April's summary is ready");
  await tap('Share');
  const [uri, options] = await waitFor(() => shareAsync.mock.calls[0].slice());
  expect(decodeURI(uri)).toMatch(/\/Accounts for April 2027 - عمارة الياسمين\.png$/);
  expect(options).toMatchObject({ mimeType: 'image/png', UTI: 'public.png' });
  expect(captureRef).toHaveBeenCalledWith(expect.anything(), { format: 'png', result: 'base64' });
});
