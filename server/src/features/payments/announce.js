/**
 * Logs what happened to a payment. With a `kind` it is also told: `to` the members with a capability,
 * or to its own household, or `onlyTo` one user in it.
 */
export function announce(
  ctx,
  action,
  payment,
  { kind, to, onlyTo, label = payment.receipt.unitLabel, reason, ...logged },
) {
  const { id: paymentId, unitId, amount, receiptNo } = payment;
  const details = {
    paymentId,
    unitId,
    label,
    amount,
    receiptNo,
    reason,
    sent: logged.before?.amount,
  };
  const hears = (viewer, userId) =>
    onlyTo ? userId === onlyTo : viewer.sightOf(payment, userId) === 'all';
  ctx.log(action, { ...details, ...logged, subject: paymentId });
  if (kind)
    ctx.notify(
      kind,
      to ? { to, details } : { unitId, detailsFor: (...who) => hears(...who) && details },
    );
}
