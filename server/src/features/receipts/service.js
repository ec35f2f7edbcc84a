import { findByToken } from './token.js';

/** Anyone who holds the receipt may ask, so the answer does not name the payer. */
export async function checkReceipt({ store, query: { receiptNo, token } }) {
  const payment = await findByToken(store.payments, token);
  if (!payment || payment.receiptNo !== receiptNo) return { result: 'invalid' };
  const { buildingId, amount, date, status, receipt } = payment;
  const { currency, decimals } = await store.buildings.findOne({ id: buildingId });
  return {
    result: status === 'voided' ? 'voided' : 'valid',
    receiptNo,
    buildingId,
    buildingName: receipt.buildingName,
    issuedBy: receipt.confirmedBy,
    unitLabel: receipt.unitLabel,
    amount,
    currency,
    decimals,
    date,
  };
}
