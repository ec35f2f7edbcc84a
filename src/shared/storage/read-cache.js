import AsyncStorage from '@react-native-async-storage/async-storage';
import { sum } from 'es-toolkit';
import { keysUnder, readUnder } from './read-under';

// Android's store holds 6 MB in all and about 2 MB a value, and the outbox must always fit.
const BUDGET_BYTES = 3_000_000;
const PIECES = /[^]{1,240000}/gu;
const PREFIX = 'cache:';

// Bytes by key, oldest write first.
const sizes = new Map();
let lastTurn = Promise.resolve();
let favoured = '';

const isOfAnotherBuilding = (key) => key.includes('/buildings/') && !key.includes(favoured);

const bytesUsed = () => sum([...sizes.values()]);

const bytesOf = (key, text) => new TextEncoder().encode(key + text).length;

/** Changes take turns. One that fails is dropped: the cache only ever saves a fetch. */
const inTurn = (change) => (lastTurn = lastTurn.then(change).catch(() => {}));

async function remove(key) {
  if (sizes.delete(key)) await AsyncStorage.multiRemove(await keysUnder(`${PREFIX}${key}#`));
}

async function write(key, text) {
  const bytes = bytesOf(key, text);
  await remove(key);
  if (bytes > BUDGET_BYTES) return;
  while (bytesUsed() + bytes > BUDGET_BYTES) {
    const keys = [...sizes.keys()];
    const spare = keys.find(isOfAnotherBuilding);
    if (!spare && isOfAnotherBuilding(key)) return;
    await remove(spare ?? keys[0]);
  }
  sizes.set(key, bytes);
  const pieces = text.match(PIECES).map((piece, i) => [`${PREFIX}${key}#${i.toString(36)}`, piece]);
  await AsyncStorage.multiSet(pieces);
}

/** Bounded storage for cached reads. Long values are cut into pieces, and old ones make way. */
export const readCache = {
  /** The reads of other buildings make way for this one's, and never the other way round. */
  favour: (buildingId) => void (favoured = buildingId),
  /** Whether more can be kept with nothing making way, give or take a large read. */
  hasRoom: () => lastTurn.then(() => bytesUsed() < 0.9 * BUDGET_BYTES),
  setItem: (key, text) => inTurn(() => write(key, text)),
  removeItem: (key) => inTurn(() => remove(key)),
  /** Removes everything, or only the keys that hold `part`. */
  clear: (part = '') =>
    inTurn(async () => {
      const holdsPart = (key) => key.includes(part);
      for (const key of [...sizes.keys()].filter(holdsPart)) sizes.delete(key);
      await AsyncStorage.multiRemove((await keysUnder(PREFIX)).filter(holdsPart));
    }),
  async entries() {
    const texts = new Map();
    for (const [pieceKey, piece] of await readUnder(PREFIX)) {
      const key = pieceKey.slice(PREFIX.length, pieceKey.lastIndexOf('#'));
      texts.set(key, (texts.get(key) ?? '') + piece);
    }
    texts.forEach((text, key) => sizes.set(key, bytesOf(key, text)));
    return [...texts];
  },
};
