import { EventEmitter } from 'node:events';
import { mapValues } from 'es-toolkit';
import { joinsOver } from './joins.js';
import { SHAPES } from './shapes.js';
import { tableIn } from './table.js';

function areasIn(data) {
  const tables = mapValues(SHAPES, (shape, name) => tableIn(data, name, shape));
  return { ...tables, ...joinsOver(tables) };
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
      const last = [];
      const result = await work(areasIn(draft), (statement) => last.push(statement));
      for (const statement of last) await statement();
      committed = draft;
      return result;
    });
    lastTurn = turn.catch(() => {});
    return turn;
  }

  // Outside a transaction, each call is one of its own.
  const alone = (members, reach) =>
    mapValues(members, (member, name) =>
      typeof member === 'function'
        ? (...args) => transaction((areas) => reach(areas)[name](...args))
        : alone(member, (areas) => areas[name]),
    );
  const nothingToDo = async () => {};

  return {
    ...alone(areasIn(committed), (areas) => areas),
    transaction,
    snapshot: transaction,
    signals: {
      send: (topics) => bell.emit('signal', topics),
      listen: (hear) => bell.on('signal', hear),
    },
    ping: nothingToDo,
    migrate: nothingToDo,
    close: nothingToDo,
  };
}
