import { finalBalanceOf, periodRuns, unpaidIn } from '@sullam/ledger';
import { isEqual, keyBy } from 'es-toolkit';
import { changesTo } from '../../shared/changes.js';
import { cashSums, netCash } from '../reports/movements.js';
import { allUnits } from '../units/lookup.js';
import { standingsOf } from '../units/standings.js';
import { rebuiltAccounts, standingsHold, withStandings } from './service.js';

async function recountWaived({ store, building }) {
  const live = { buildingId: building.id, voidReason: null };
  const sums = keyBy(
    await store.waivers.sums(live, { by: ['chargeId'] }),
    ({ chargeId }) => chargeId,
  );
  const charges = await store.charges.find({
    ...live,
    anyOf: [{ waived: { gt: 0 } }, { id: Object.keys(sums) }],
  });
  const wrong = charges.filter(({ id, waived }) => waived !== (sums[id]?.amount ?? 0));
  for (const { id } of wrong) await store.charges.update({ id }, { waived: sums[id]?.amount ?? 0 });
  return wrong.map(({ id }) => `charge ${id}`);
}

async function recountUnits(ctx) {
  const units = await allUnits(ctx);
  const standings = await standingsOf(ctx, units);
  const figuresHold = standingsHold(ctx);
  const rebuilt = withStandings(
    ctx,
    await rebuiltAccounts(
      ctx,
      units.map(({ id }) => id),
    ),
  );
  // Accounts kept on different days fold differently, so they are compared by what they say.
  const reading = ({ account }, standing) => [
    standing,
    finalBalanceOf(account),
    unpaidIn(account, '', '9999'),
  ];
  const isWrong = (_, i) =>
    (figuresHold && !isEqual(units[i].figures, rebuilt[i].figures)) ||
    !isEqual(reading(units[i], standings[i]), reading(rebuilt[i], rebuilt[i].standing));
  await ctx.store.saveAccounts(rebuilt.filter(isWrong));
  return units.filter(isWrong).map(({ label }) => `unit ${label}`);
}

async function recountBuilding(ctx) {
  const { store, building } = ctx;
  const buildingId = building.id;
  const [pending] = await store.payments.sums({ buildingId, status: 'pending' });
  const [numbered] = await store.payments.sums({ buildingId, receiptNo: { isSet: true } });
  const runs = await store.duesRuns.find({ buildingId, voidReason: null }, { fields: ['period'] });
  const { after = {} } =
    changesTo(building, {
      fundBalance: building.openingFund + netCash(await cashSums(ctx, {})),
      pendingCount: pending.count,
      // A restore moves the counter ahead of the receipts.
      receiptCount: Math.max(building.receiptCount, numbered.count),
      billedRuns: periodRuns(runs.map(({ period }) => period)),
    }) ?? {};
  Object.assign(building, after);
  return Object.keys(after);
}

/** Rebuilds every kept total of the locked building from its rows, and names those that differed. */
export async function recount(ctx) {
  const wrong = [
    ...(await recountWaived(ctx)),
    ...(await recountUnits(ctx)),
    ...(await recountBuilding(ctx)),
  ];
  if (wrong.length > 0) ctx.log('building.recounted');
  return wrong;
}
