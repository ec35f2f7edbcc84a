import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countedLabels } from '@sullam/ledger';
import sharp from 'sharp';
import { setUpBuilding } from '../../dev/harness/building.js';
import { formWith } from '../../dev/harness/photo.js';
import { siteFor } from './support.js';

test('each limit is met, and passing it is refused by name, in a heap of 128 MB', async (t) => {
  const server = await (await siteFor(t)).start({ NODE_OPTIONS: '--max-old-space-size=128' });
  const units = countedLabels(2000).map((label) => ({ label, ownerName: 'ش'.repeat(200) }));
  const b = await setUpBuilding(server, { units });
  const fieldsOf = async (...request) => (await b.call('POST', ...request)).body.error.fields;
  const upload = (bytes) => b.person.refusal('POST', '/files', formWith(bytes));
  const bomb = sharp({
    create: { width: 12_000, height: 12_000, channels: 3, background: 'white' },
  });

  assert.equal(await b.refusal('POST', '/units', { label: 'One more' }), '400 too_many_units');
  assert.equal(
    await b.refusal('POST', '/units/batch', { units: Array(900_000).fill(0) }),
    '400 too_many_units',
  );
  const keyed = Object.fromEntries(Array.from({ length: 200_000 }, (_, i) => [`k${i}`, 0]));
  assert.equal(
    await b.refusal('POST', '/dues', {
      period: '2027-05',
      total: 5,
      splitMode: 'custom',
      customAmounts: keyed,
    }),
    '400 too_many_units',
  );
  assert.equal(
    await b.person.refusal('PATCH', '/me', { mutedTopics: Array(900_000).fill(0) }),
    '400 invalid_input',
  );
  assert.equal(
    await b.refusal('POST', '/units', { label: 'x'.repeat(4_000_000) }),
    '413 request_too_large',
  );
  assert.deepEqual(await fieldsOf('/units', { label: 'x'.repeat(201) }), {
    label: 'name_too_long',
  });
  assert.deepEqual(
    await fieldsOf('/payments', b.payment(1, 10 ** 13 + 1, { note: 'x'.repeat(2001) })),
    { amount: 'amount_too_large', note: 'note_too_long' },
  );
  assert.equal(
    await b.refusal('POST', '/dues', { period: '2027-05', amountPerUnit: 10 ** 13 }),
    '400 total_too_large',
  );
  assert.equal(await upload(Buffer.alloc(30_000_000)), '413 photo_too_large');
  assert.equal(await upload(await bomb.png().toBuffer()), '413 photo_too_large');
  assert.equal((await b.pay(1, 10 ** 13, { note: 'x'.repeat(2000) })).amount, 10 ** 13);
});
