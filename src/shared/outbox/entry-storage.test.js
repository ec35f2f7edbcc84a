import { durable } from '../storage/durable';
import { entryStorageOf } from './entry-storage';

// As format 1 stores it. Every later version must still read this text.
const STORED =
  '{"id":"e1","method":"post","kind":"expense","path":"/buildings/b/expenses","body":{"amount":5},"key":"k1","building":{"id":"b"},"order":7,"format":1}';

test('a stored entry is read by its own user, and one that cannot be read is left alone', async () => {
  await durable.setItem('outbox:u:e1', STORED);
  await durable.setItem('outbox:u:e2', '{"format":2}');
  await durable.setItem('outbox:u:e3', '{"form');
  expect(await entryStorageOf(durable, 'u').read()).toMatchObject([
    { key: 'k1', body: { amount: 5 } },
  ]);
  expect(await entryStorageOf(durable, 'other').read()).toEqual([]);
  expect(await durable.readUnder('outbox:')).toHaveLength(3);
});
