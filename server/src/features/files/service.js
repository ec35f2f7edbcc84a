import { randomUUID } from 'node:crypto';
import { viewerOf } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { found, refuse } from '../../shared/refusals.js';

export const storageFailed =
  ({ logger }) =>
  (error) => {
    logger.error({ cause: error.code }, 'FILES_DIR failed');
    refuse('storage_unavailable');
  };

/** Sending the same id again gives the same file, so a retry never leaves two. */
export async function saveUpload({ store, files, logger, user, now, photo }) {
  const { id = randomUUID(), format, bytes } = photo;
  let file = await store.files.findOne({ id, uploadedBy: user.id });
  if (!file) {
    file = await store.files.insert({
      id,
      remoteId: `${id}.${format}`,
      mime: `image/${format}`,
      uploadedBy: user.id,
      createdAt: now,
    });
    await files.write(file.remoteId, bytes).catch(storageFailed({ logger }));
  }
  return pick(file, ['id', 'remoteId', 'mime']);
}

export async function attachFile({ store, user, building }, id, field) {
  if (!id) return;
  const file = await store.files.lock({ id, uploadedBy: user.id });
  if (!file || (file.buildingId ?? building.id) !== building.id)
    refuse('file_not_yours', { field });
  await store.files.update({ id }, { buildingId: building.id });
}

async function maySee({ store, user, tokenHash }, { id, buildingId, uploadedBy }) {
  if (!buildingId) return uploadedBy === user.id;
  const { membership, building } = found(await store.callerOf(tokenHash, buildingId));
  const viewer = viewerOf(found(membership), building);
  if (viewer.can('readBooks')) return true;
  const showsIt = { anyOf: [{ receiptFileId: id }, { moreFileIds: { lists: id } }] };
  if (viewer.can('seeExpenses') && (await store.expenses.findOne(showsIt))) return true;
  const payments = await store.payments.find({ proofFileId: id });
  return payments.some((payment) => viewer.seesProof(payment, user.id));
}

export async function openFile(ctx) {
  const file = found(await ctx.store.files.findOne({ id: ctx.params.id }));
  found(await maySee(ctx, file));
  return {
    mime: file.mime,
    stream: await ctx.files.stream(file.remoteId).catch(storageFailed(ctx)),
  };
}
