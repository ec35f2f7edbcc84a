import { dueDateIn, periodOf } from '@sullam/ledger';

/** The building's due day, if this first date stands for it: 28 February for the 31st. */
export const dueDayFrom = (firstDate, { dueDay }) =>
  firstDate === dueDateIn(periodOf(firstDate), dueDay) ? dueDay : undefined;
