import {
  dayIn,
  firstDayOf,
  holdsCredit,
  isTenancy,
  memberRoleOf,
  netOf,
  periodOf,
  viewerOf,
} from '@sullam/ledger';
import { keyBy, uniq } from 'es-toolkit';
import { readUnitBook } from '../../books/unit-books.js';
import { isNewDay, startDayNow } from '../buildings/new-day.js';
import { figuresOf } from '../dashboard/service.js';
import { presentPayment } from '../payments/reading.js';
import { spendingIn } from '../reports/sums.js';
import { wholeLedger } from '../unit-ledger/service.js';
import { showUnit } from '../units/reading.js';
import { openedBy } from './secret.js';

const ENTRIES_A_PAGE = 12;
const LATEST_PAYMENTS = 3;

/** A link's reader is treated as a member of its household, so the app's own reads decide what shows. */
function asMember(ctx, { building, unit, household }) {
  const { id, inherits, firstDay } = household;
  const isTenant = isTenancy(household);
  const membership = {
    role: memberRoleOf(household),
    unitIds: [unit.id],
    households: { [unit.id]: { id, isTenant, inherits } },
    moveIns: { [unit.id]: isTenant && !inherits ? null : firstDay },
  };
  return {
    ...ctx,
    building,
    membership,
    user: { id },
    viewer: viewerOf(membership, building),
    today: dayIn(building.timeZone, ctx.now),
    params: { unitId: unit.id },
  };
}

/** The charges that are paid, or partly, before they are due. Until then that money counts as credit. */
async function paidEarly(ctx) {
  const { unitId } = ctx.params;
  return (await readUnitBook(ctx, unitId)).book.debts
    .filter((debt) => holdsCredit(debt, ctx.today) && debt.left < netOf(debt))
    .filter((debt) => ctx.viewer.seesCharge({ ...debt, unitId }));
}

async function readPage(ctx) {
  const { store, building, viewer, today, query } = ctx;
  const [unit, early, ledger, figures, spending] = await Promise.all([
    showUnit(ctx),
    paidEarly(ctx),
    wholeLedger(ctx),
    figuresOf(ctx),
    viewer.can('seeReports') && viewer.can('seeExpenses')
      ? spendingIn(ctx, { gte: firstDayOf(periodOf(today)), lte: today })
      : [],
  ]);
  const counted = ledger.filter(({ effect }) => effect !== 0);
  const isPayment = ({ type }) => type === 'payment';
  const end = query.page * ENTRIES_A_PAGE;
  const entries = counted.slice(end - ENTRIES_A_PAGE, end);
  const latest = counted.filter(isPayment).slice(0, LATEST_PAYMENTS);
  const payments = await store.payments.find({
    id: uniq([...latest, ...entries.filter(isPayment)].map(({ id }) => id)),
  });
  const paymentOf = keyBy(payments, ({ id }) => id);
  function withReceipt(entry) {
    if (!isPayment(entry)) return entry;
    const { receipt, covers, verifyUrl } = presentPayment(ctx, paymentOf[entry.id]);
    return { ...entry, covers: receipt?.covers ?? covers ?? [], verifyUrl };
  }
  return {
    building,
    today,
    unit,
    early,
    latest: latest.map(withReceipt),
    entries: entries.map(withReceipt),
    hasOlder: counted.length > end,
    fund: viewer.can('seeFund') && { ...figures, balance: building.fundBalance, spending },
  };
}

/** All that a link's page shows, as of one moment. Null if the link does not work. */
export async function showLinkedUnit(ctx) {
  const { secret } = ctx.params;
  const opened = await openedBy(ctx, secret);
  if (!opened) return null;
  // A new day may end the reader's tenancy.
  if (isNewDay(asMember(ctx, opened))) await startDayNow(ctx, opened.building);
  return ctx.store.snapshot(async (store) => {
    const still = await openedBy({ ...ctx, store }, secret);
    return still && readPage(asMember({ ...ctx, store }, still));
  });
}
