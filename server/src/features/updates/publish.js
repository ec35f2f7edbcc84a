import { hash, randomUUID, sign } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { lookup } from 'mime-types';
import { digest } from '../../shared/hash.js';
import { LATEST_FIRST } from '../../shared/paging.js';
import { assetName } from './service.js';

const PLATFORMS = ['ios', 'android'];

/** Signed here, once, so that the running server never holds the private key. */
async function release({ store, clock }, channel, privateKey, manifest) {
  // A phone ignores anything that is not newer than what it runs.
  const last = await store.updates.findOne(channel, LATEST_FIRST);
  const createdAt = new Date(Math.max(clock.now(), Number(last?.createdAt ?? 0) + 1000));
  const id = manifest ? randomUUID() : null;
  const body = JSON.stringify(
    manifest
      ? { ...manifest, id, createdAt }
      : { type: 'rollBackToEmbedded', parameters: { commitTime: createdAt } },
  );
  const signature = sign('sha256', Buffer.from(body), privateKey).toString('base64');
  await store.updates.insert({ ...channel, id, body, signature, createdAt });
  return `${channel.platform}, runtime ${channel.runtimeVersion}: ${id ?? 'the built-in version'}`;
}

async function storeAsset({ files, settings }, folder, { path, ext }) {
  const bytes = await readFile(join(folder, path));
  await files.write(assetName(digest(bytes)), bytes);
  return {
    key: hash('md5', bytes),
    hash: digest(bytes),
    url: `${settings.publicUrl}/updates/assets/${digest(bytes)}`,
    contentType:
      ext === 'bundle' ? 'application/javascript' : lookup(ext) || 'application/octet-stream',
    fileExtension: `.${ext}`,
  };
}

/** Publishes the folder that `npm run export` wrote. */
export async function publishUpdate(parts, folder, privateKey) {
  const readJson = async (name) => JSON.parse(await readFile(join(folder, name), 'utf8'));
  const [{ fileMetadata }, expoClient] = await Promise.all([
    readJson('metadata.json'),
    readJson('app.json'),
  ]);
  const { runtimeVersion } = expoClient;
  return Promise.all(
    PLATFORMS.filter((platform) => fileMetadata[platform]).map(async (platform) => {
      const { bundle, assets: listed } = fileMetadata[platform];
      const [launchAsset, ...assets] = await Promise.all(
        [{ path: bundle, ext: 'bundle' }, ...listed].map((asset) =>
          storeAsset(parts, folder, asset),
        ),
      );
      return release(parts, { platform, runtimeVersion }, privateKey, {
        runtimeVersion,
        launchAsset,
        assets,
        metadata: {},
        extra: { expoClient },
      });
    }),
  );
}

/** Takes back the newest update: phones go to the one before it, or to their built-in version. */
export async function rollBackUpdate(parts, runtimeVersion, privateKey) {
  const lines = [];
  for (const platform of PLATFORMS) {
    const channel = { platform, runtimeVersion };
    const newest = await parts.store.updates.find(channel, { ...LATEST_FIRST, limit: 2 });
    const [current, previous] = newest;
    if (!current?.id) continue;
    lines.push(
      await release(parts, channel, privateKey, previous?.id && JSON.parse(previous.body)),
    );
    await parts.store.updates.remove({ seq: newest.map(({ seq }) => seq) });
  }
  if (lines.length === 0) throw new Error(`Runtime ${runtimeVersion} has no update to take back`);
  return lines;
}
