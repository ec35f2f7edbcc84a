import { DAY_MS } from '@sullam/ledger';
import { unsentPhotos } from '../photos/unsent-photos';
import { durable } from '../storage/durable';

// An id starts with the time that it was made.
const madeAt = (id) => parseInt(id.replace('-', '').slice(0, 12), 16);

/** Drops kept photos that no user's outbox needs. A recent one may be in a form that is still open. */
export async function sweepPhotos(olderThan = DAY_MS) {
  const queued = (await durable.readUnder('outbox:')).map(([, text]) => text).join();
  const loose = (await unsentPhotos.ids()).filter(
    (id) => !queued.includes(id) && Date.now() - madeAt(id) >= olderThan,
  );
  await Promise.all(loose.map(unsentPhotos.drop));
}
