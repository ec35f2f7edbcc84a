export const differenceWords = (f, difference) =>
  f.t(`handover.counted.${['short', 'agrees', 'over'][Math.sign(difference) + 1]}`, {
    amount: f.amount(difference),
  });

/** What the record says beside its amounts, as `[name, value]`, on screen and on paper. */
export const factsOf = (f, record) =>
  [
    [f.t('common.date'), f.formalDay(record.date)],
    [f.t('handover.from'), f.text(record.treasurerName)],
    [f.t('handover.to'), f.text(record.successorName)],
    [f.t('handover.lastReceipt'), f.code(record.lastReceiptNo) || f.t('handover.noReceipt')],
    [f.t('handover.pending'), record.pendingCount > 0 && f.number(record.pendingCount)],
    [f.t('activity.field.closedThrough'), record.closedThrough && f.day(record.closedThrough)],
    [f.t('common.note'), f.text(record.note)],
  ].filter(([, value]) => value);

export const statusWords = (f, { status, answeredOn }) =>
  f.t(`handover.status.${status}`, { day: answeredOn && f.day(answeredOn) });
