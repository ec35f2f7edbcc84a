import { movementsOf, netFlow } from '@sullam/ledger';
import { addRows } from '../../shared/outbox/changes';

/** How waiting entries, each with its `type`, show: as lines of the cash book, and as each account's `waitingAmount`. */
export function cashOnItsWay(entries, at) {
  const lines = entries.flatMap((entry) =>
    movementsOf({ ...entry, buildingId: at.buildingId }).map((movement) => ({
      ...movement,
      name: entry.vendor ?? entry.source,
    })),
  );
  const withFlow = (account) => ({
    ...account,
    waitingAmount: (account.waitingAmount ?? 0) + netFlow(lines, account.id),
  });
  function addLines(book, read) {
    const { cashAccountId } = read.params;
    const own = lines
      .filter(({ day }) => day.startsWith(book.period))
      .filter(({ fromId, toId }) => [undefined, fromId, toId].includes(cashAccountId))
      .map((line) => ({ ...line, effect: netFlow([line], cashAccountId) }));
    return addRows(own, { key: 'sourceId' })(book, read);
  }
  return {
    [at.cashAccounts()]: (list) => ({ ...list, items: list.items.map(withFlow) }),
    [at.cashBook]: addLines,
  };
}
