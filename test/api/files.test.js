import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { formWith, slipPhoto, uploadPhoto } from '../../dev/harness/photo.js';
import { runJobs } from '../../server/src/jobs/index.js';
import { testServer, times } from './support.js';

const server = testServer();
const plain = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });
const statusFor = async ({ person }, id) => (await person.call('GET', `/files/${id}`)).status;

test('a photo is judged by its content, and loses its location', async () => {
  const user = await server.signIn('Hala');
  const located = await plain(8, 4)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 2/1 0/1' } })
    .webp()
    .toBuffer();
  assert.ok((await sharp(located).metadata()).exif);
  const { id, mime } = await user.post('/files', formWith(located));
  const { body, headers } = await user.call('GET', `/files/${id}`);
  assert.deepEqual(
    [mime, (await sharp(body).metadata()).exif, headers.get('cache-control')],
    ['image/webp', undefined, 'no-store'],
  );
});

test('what is no photo, or too large a one, is refused by name', async () => {
  const user = await server.signIn('Hala');
  const send = (bytes) => user.refusal('POST', '/files', formWith(bytes));
  assert.equal(await send('just text'), '400 not_a_photo');
  assert.equal(
    await send('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    '400 not_a_photo',
  );
  assert.equal(await send(await plain(4, 4).gif().toBuffer()), '400 not_a_photo');
  assert.equal(await send(Buffer.alloc(10 * 1024 * 1024 + 1)), '413 photo_too_large');
  assert.equal(await send(await plain(7100, 7100).jpeg().toBuffer()), '413 photo_too_large');
  assert.equal(await user.refusal('POST', '/files', {}), '400 not_a_photo');
});

test('an upload that is retried leaves one file', async () => {
  const user = await server.signIn('Hala');
  const [id, bytes] = [randomUUID(), await slipPhoto()];
  await times(4, () => user.post('/files', formWith(bytes, { id })));
  assert.equal(
    (await readdir(server.parts.settings.filesDir)).filter(
      (name) => name.includes(id) || name.endsWith('draft'),
    ).length,
    1,
  );
});

test('a file is for those who may see its row', async () => {
  const b = await server.building();
  const [resident, owner] = [await b.admit('resident', ['B']), await b.admit('owner', ['B'])];
  const loose = await uploadPhoto(owner.person);
  assert.equal(await statusFor(b, loose), 404);
  await assert.rejects(resident.pay('B', 5, { proofFileId: loose }), /file_not_yours/);

  const { proofFileId, id } = await resident.transfer('B', 5);
  assert.deepEqual(
    await Promise.all([b, resident, owner].map((member) => statusFor(member, proofFileId))),
    [200, 200, 404],
  );
  assert.equal((await owner.get(`/payments/${id}`)).proofFileId, null);

  const { receiptFileId } = await b.spend(5, { receiptFileId: await uploadPhoto(b.person) });
  assert.equal(await statusFor(owner, receiptFileId), 200);
  await b.put('/visibility/owner', {
    showAllExpenses: false,
    showOtherUnits: true,
    showReports: true,
  });
  assert.equal(await statusFor(owner, receiptFileId), 404);

  server.clock.moveTo('2027-05-18');
  await runJobs(server.parts);
  assert.deepEqual([await statusFor(owner, loose), await statusFor(b, receiptFileId)], [404, 200]);
});
