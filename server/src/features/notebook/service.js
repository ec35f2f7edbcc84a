import {
  hasBegun,
  isInstalment,
  leftOf,
  netOf,
  notebookRow,
  sumOf,
  unitBookOf,
  unpaidOf,
} from '@sullam/ledger';
import { groupBy, partition, pick } from 'es-toolkit';
import { mayReach } from '../dues/month.js';
import { withTenants } from '../households/lookup.js';
import { allUnits } from '../units/lookup.js';

const UNIT = ['id', 'openingBalance', 'openingMonths', 'openingDebtCovered', 'standing'];
const CHARGE = [
  'id',
  'ownersPay',
  'unitId',
  'kind',
  'sourceId',
  'name',
  'period',
  'months',
  'dueDate',
  'amount',
  'waived',
  'covered',
];

const byUnit = (rows) => groupBy(rows, ({ unitId }) => unitId);

function monthOf(period, debts = []) {
  const alike = Object.values(groupBy(debts, ({ kind, name }) => `${kind} ${name}`));
  const charges = alike.map((own) => ({
    period,
    kind: own[0].kind,
    name: own[0].name,
    months: own[0].months,
    amount: sumOf(own, netOf),
  }));
  const expected = sumOf(charges);
  return { period, charges, expected, collected: expected - sumOf(debts, leftOf) };
}

/** By unit, the open instalments of later months. Collecting up to such a month must name them. */
async function laterInstalments(ctx, charges) {
  const later = charges.filter(
    (charge) => isInstalment(charge) && !hasBegun(charge, ctx.today) && unpaidOf(charge) > 0,
  );
  return later.length > 0 ? byUnit(await withTenants(ctx, later)) : {};
}

export async function showNotebook(ctx, periods) {
  const { store, building, today } = ctx;
  const [first, last] = [periods[0], periods.at(-1)];
  const live = { buildingId: building.id, voidReason: null };
  const [units, charges, older, refunds] = await Promise.all([
    allUnits(ctx, UNIT),
    store.charges
      .find({ ...live, anyOf: mayReach(first, last) }, { fields: CHARGE, order: ['seq'] })
      .then(byUnit),
    store.openCharges
      .sums({ buildingId: building.id, period: { lt: first } }, { by: ['unitId'] })
      .then(byUnit),
    store.refunds.find(live).then(byUnit),
  ]);

  const lines = units.map((unit) => {
    const others = unitBookOf(unit, { refunds: refunds[unit.id] }, building.openedOn).debts.filter(
      ({ refundId, left }) => !refundId || left > 0,
    );
    const [since, before] = partition(others, ({ period }) => period && period >= first);
    const billed = (charges[unit.id] ?? []).map((charge) => ({
      left: unpaidOf(charge),
      ...charge,
    }));
    return {
      unit,
      debts: [...billed, ...since],
      earlier: sumOf(before, leftOf) + sumOf(older[unit.id] ?? []),
    };
  });
  const debtsIn = groupBy(
    lines.flatMap(({ debts }) => debts),
    ({ period }) => period,
  );
  const instalments = await laterInstalments(ctx, Object.values(charges).flat());
  return {
    months: periods.map((period) => monthOf(period, debtsIn[period])),
    rows: lines.map(({ unit, debts, earlier }) => ({
      unitId: unit.id,
      earlier,
      ...notebookRow(debts, unit.standing, periods, today),
      instalments: instalments[unit.id]?.map((charge) => ({
        chargeId: charge.id,
        left: unpaidOf(charge),
        ...pick(charge, ['kind', 'sourceId', 'period', 'tenantId']),
      })),
    })),
  };
}
