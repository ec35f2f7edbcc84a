import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { test } from 'node:test';
import { range, sumBy } from 'es-toolkit';
import sharp from 'sharp';
import { formWith } from '../../dev/harness/photo.js';
import { siteFor, until } from './support.js';

/** The memory of a process and its children. */
const megabytesOf = (pid) =>
  sumBy(String(execFileSync('ps', ['-A', '-o', 'rss=,pid=,ppid='])).split('\n'), (line) => {
    const [kilobytes, ...ids] = line.trim().split(/ +/).map(Number);
    return ids.includes(pid) ? kilobytes / 1024 : 0;
  });

/** Sends nine of ten megabytes, and then nothing. Gives the status that it is answered with. */
function stalledUpload(url, token) {
  const headers = {
    Authorization: `Bearer ${token}`,
    'Idempotency-Key': randomUUID(),
    'Content-Type': 'multipart/form-data; boundary=b',
    'Content-Length': 10_000_000,
  };
  return new Promise((resolve, reject) => {
    const upload = request(`${url}/files`, { method: 'POST', headers }, (answer) =>
      resolve(answer.statusCode),
    );
    upload.on('error', reject);
    upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
    upload.write(Buffer.alloc(9_000_000));
  });
}

test('stalled and huge uploads stay under 700 MB, and the stalled ones are closed', async (t) => {
  const site = await siteFor(t);
  const server = await site.start();
  const user = await server.signIn('Hala');
  const create = { width: 8160, height: 6120, channels: 3, background: 'teal' };
  const huge = await sharp({ create })
    .withMetadata({ orientation: 6 })
    .jpeg({ progressive: true })
    .toBuffer();

  const deep = await sharp({ create: { ...create, width: 2000, height: 2000 } })
    .toColourspace('rgb16')
    .png({ progressive: true })
    .toBuffer();

  let peak = 0;
  const watch = setInterval(() => (peak = Math.max(peak, megabytesOf(server.pid))), 100);
  const [stalled, large] = await Promise.all([
    Promise.all(range(100).map(() => stalledUpload(server.url, user.token))),
    Promise.all(range(20).map(() => user.call('POST', '/files', formWith(huge)))),
    Promise.all(range(17).map(() => user.call('POST', '/files', formWith(deep)))),
  ]).finally(() => clearInterval(watch));
  t.diagnostic(`peak ${Math.round(peak)} MB`);

  assert.ok(peak < 700, `${peak} MB`);
  assert.deepEqual(stalled, Array(100).fill(408));
  assert.ok(large.every(({ status }) => [201, 503].includes(status)));
  const saved = large.filter(({ status }) => status === 201);
  const { width, height } = await sharp(await user.get(`/files/${saved[0].body.id}`)).metadata();
  assert.deepEqual([width, height], [2450, 3267]);
  await until(async () => !(await readdir(site.env.FILES_DIR)).join().includes('.draft'));
});
