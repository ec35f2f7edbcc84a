import AsyncStorage from '@react-native-async-storage/async-storage';
import { range, sum } from 'es-toolkit';
import { readCache } from './read-cache';
import { durable } from './durable';

const bytesOf = (pair) => new TextEncoder().encode(pair.join('')).length;

test('a full store evicts the cache and keeps the outbox', async () => {
  await Promise.all([
    readCache.setItem('units', 'figures'),
    durable.setItem('outbox:u:1', 'first'),
  ]);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await durable.setItem('outbox:u:2', 'second');
  expect(await AsyncStorage.getAllKeys()).toEqual(['outbox:u:1', 'outbox:u:2']);
});

test('nine buildings stay under 4 MB, with no value over 1 MB, and the newest reads back whole', async () => {
  const largest = JSON.stringify(
    range(2000).map((id) => ({ id, ownerName: 'ش😀'.repeat(100), label: 'و'.repeat(200) })),
  );
  for (const building of range(8))
    await readCache.setItem(`building ${building}`, 'x'.repeat(400_000));
  await readCache.setItem('largest', largest);

  const sizes = (await durable.readUnder('')).map(bytesOf);
  expect(sum(sizes)).toBeLessThan(4_000_000);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect(Object.fromEntries(await readCache.entries()).largest === largest).toBe(true);
});
