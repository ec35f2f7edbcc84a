import { FIRST_DAY, receiptNumber } from '@sullam/ledger';
import { range } from 'es-toolkit';

/** The counter gives all of the last receipt's number but its year. Null if none was issued. */
export async function lastReceiptNo({ store, building, today }) {
  const receiptNo = range(parseInt(FIRST_DAY), parseInt(today) + 1).map((year) =>
    receiptNumber(`${year}-01-01`, building.receiptCount),
  );
  const payment = await store.payments.findOne({ buildingId: building.id, receiptNo });
  return payment?.receiptNo ?? null;
}
