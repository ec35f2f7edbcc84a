import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { applyDirection } from '../../src/shared/i18n/direction';
import { launch, tap } from './support/launch';

test('Arabic has its plurals and digits without Intl, and turns the app round with one reload', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  await launch('ar');
  await tap('الوحدات');
  expect(await screen.findByText('الكل ٢٤')).toBeOnTheScreen();
  expect(await screen.findByText('٣ أشهر، منذ مارس')).toBeOnTheScreen();
  expect(await screen.findByText('شهران، منذ أبريل')).toBeOnTheScreen();

  // As in Expo Go, the reload has had no effect here. It must not be tried again.
  await applyDirection({ direction: 'rtl' });
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
