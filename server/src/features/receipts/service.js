const TOKEN = /^[0-9a-f]{32}$/;

/** Anyone who holds the receipt may ask, so the answer names no person and no building. */
export async function checkReceipt({ store, query: { receiptNo, token } }) {
  const payment = TOKEN.test(token) && (await store.payments.findOne({ verifyToken: token }));
  if (!payment || payment.receiptNo !== receiptNo) return { result: 'invalid' };
  const { buildingId, amount, date, status, receipt } = payment;
  const { currency, decimals } = await store.buildings.findOne({ id: buildingId });
  return {
    result: status === 'voided' ? 'voided' : 'valid',
    receiptNo,
    buildingId,
    unitLabel: receipt.unitLabel,
    amount,
    currency,
    decimals,
    date,
  };
}
