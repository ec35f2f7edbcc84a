import { maxBy } from 'es-toolkit';

/** The last receipt's number, or null. The counter cannot tell, since a restore skips numbers. */
export async function lastReceiptNo({ store, building }) {
  const numbers = async (receiptNo, options) =>
    (
      await store.payments.find(
        { buildingId: building.id, receiptNo },
        { ...options, fields: ['receiptNo'] },
      )
    ).map((row) => row.receiptNo);
  const [late] = await numbers(
    { isSet: true },
    { order: ['receiptNo'], descending: true, limit: 1 },
  );
  if (!late) return null;
  // As text, 10000 comes before 9999, so that only finds the year.
  const ofItsYear = await numbers({ gte: late.replace(/\d+$/, '') });
  return maxBy(ofItsYear, (number) => Number(number.split('-').at(-1)));
}
