import { groupBy, keyBy } from 'es-toolkit';

/** Where the words of each source's movements are kept. */
const WORDS = {
  payment: [
    'payments',
    { name: 'paidBy', receiptNo: 'receiptNo', expenseId: 'expenseId', recordedBy: 'recordedBy' },
  ],
  expense: ['expenses', { name: 'vendor', note: 'note', unitId: 'paidByUnitId' }],
  income: ['incomes', { name: 'source', note: 'note' }],
  refund: ['refunds', { note: 'reason' }],
  transfer: ['cashTransfers', { note: 'note' }],
};

/** Gives a function that adds to movements what their entries say, and their units' labels. */
export async function describer({ store, building }) {
  const units = await store.units.find({ buildingId: building.id }, { fields: ['id', 'label'] });
  const unitOf = keyBy(units, ({ id }) => id);

  return async (movements) => {
    const bySource = groupBy(movements, ({ source }) => source);
    const rowsOf = {};
    for (const [source, [table, names]] of Object.entries(WORDS)) {
      if (!bySource[source]) continue;
      const id = bySource[source].map(({ sourceId }) => sourceId);
      const rows = await store[table].find({ id }, { fields: ['id', ...Object.values(names)] });
      rowsOf[source] = new Map(rows.map((row) => [row.id, row]));
    }
    return movements.map(({ buildingId, ...line }) => {
      for (const [name, field] of Object.entries(WORDS[line.source]?.[1] ?? {}))
        line[name] = rowsOf[line.source].get(line.sourceId)[field];
      line.label = unitOf[line.unitId]?.label ?? null;
      return line;
    });
  };
}
