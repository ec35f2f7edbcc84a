import { EventEmitter } from 'node:events';
import { mapValues } from 'es-toolkit';
import { joinsOver } from './joins.js';
import { SHAPES } from './shapes.js';
import { tableIn } from './table.js';
import { VIEWS } from './views.js';

function areasIn(data) {
  const viewOf = (rowsIn) => ({
    get rows() {
      return rowsIn(data);
    },
  });
  const tables = {
    ...mapValues(SHAPES, (shape, name) => tableIn(data, name, shape)),
    ...mapValues(VIEWS, (rowsIn) => tableIn(viewOf(rowsIn), 'rows', {})),
  };
  return { ...tables, ...joinsOver(tables) };
}

async function step(draft, work) {
  const before = { ...draft };
  try {
    return await work();
  } catch (error) {
    Object.assign(draft, before);
    throw error;
  }
}

/** The store's interface over plain arrays. It holds storage only, and forgets it all on exit. */
export function memoryStore() {
  let committed = { ...mapValues(SHAPES, () => []), seq: 0 };
  let lastTurn = Promise.resolve();
  const bell = new EventEmitter();

  // Transactions take turns on a copy, which replaces the data only if they succeed.
  function transaction(work) {
    const turn = lastTurn.then(async () => {
      const draft = { ...committed };
      const result = await work({ ...areasIn(draft), step: (part) => step(draft, part) });
      committed = draft;
      return result;
    });
    lastTurn = turn.catch(() => {});
    return turn;
  }

  // Outside a transaction, each call is one of its own.
  const singly = (members, reach) =>
    mapValues(members, (member, name) =>
      typeof member === 'function'
        ? (...args) => transaction((areas) => reach(areas)[name](...args))
        : singly(member, (areas) => areas[name]),
    );
  const nothingToDo = async () => {};

  const outside = singly(areasIn(committed), (areas) => areas);

  return {
    ...outside,
    transaction,
    snapshot: transaction,
    alone: (task, work) => work(outside),
    isRestoredCopy: async () => false,
    signals: {
      send: (topics) => bell.emit('signal', topics),
      listen: (hear) => bell.on('signal', hear),
    },
    ping: nothingToDo,
    migrate: nothingToDo,
    close: nothingToDo,
  };
}
