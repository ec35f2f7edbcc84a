import { groupBy } from 'es-toolkit';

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

/** Gives a function that writes into movements what their entries say, and their units' labels. */
export async function describer({ store, building }) {
  const units = await store.units.find({ buildingId: building.id }, { fields: ['id', 'label'] });
  const labelOf = new Map(units.map(({ id, label }) => [id, label]));

  return async (lines) => {
    const bySource = groupBy(lines, ({ source }) => source);
    for (const [source, [table, names]] of Object.entries(WORDS)) {
      if (!bySource[source]) continue;
      const id = bySource[source].map(({ sourceId }) => sourceId);
      const rows = await store[table].find({ id }, { fields: ['id', ...Object.values(names)] });
      const rowOf = new Map(rows.map((row) => [row.id, row]));
      const words = Object.entries(names);
      for (const line of bySource[source]) {
        const row = rowOf.get(line.sourceId);
        for (const [name, field] of words) line[name] = row[field];
      }
    }
    for (const line of lines) line.label = labelOf.get(line.unitId) ?? null;
    return lines;
  };
}
