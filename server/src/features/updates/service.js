import { z } from 'zod';
import { LATEST_FIRST } from '../../shared/paging.js';
import { parseInput } from '../../shared/parse-input.js';
import { found } from '../../shared/refusals.js';

const channelSchema = z.object({
  platform: z.enum(['ios', 'android']),
  runtimeVersion: z.string(),
});

export const assetName = (hash) => `update-${hash}`;

export async function findUpdate({ store, client }) {
  const update = await store.updates.findOne(parseInput(channelSchema, client), LATEST_FIRST);
  const isRunning = client.currentId && client.currentId === (update?.id ?? client.embeddedId);
  return isRunning ? null : update;
}

export async function openAsset({ files, params: { hash } }) {
  return found(/^[\w-]{43}$/.test(hash) && (await files.read(assetName(hash)).catch(() => null)));
}
