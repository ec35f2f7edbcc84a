/** Logs what happened to a payment, and tells the members who may see it. */
export function announce(
  ctx,
  action,
  payment,
  { kind, audience, label = payment.receipt.unitLabel, reason, ...logged },
) {
  const { id: paymentId, unitId, amount, receiptNo } = payment;
  const details = { paymentId, unitId, label, amount, receiptNo, reason };
  ctx.log(action, { ...details, ...logged });
  if (kind)
    ctx.notify(kind, {
      details,
      ...(audience ?? { unitId, allows: (viewer, userId) => viewer.seesPayment(payment, userId) }),
    });
}
