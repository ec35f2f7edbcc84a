import { randomUUID } from 'node:crypto';
import { labelKey, meterCharges, sumOf } from '@sullam/ledger';
import { attempt, groupBy, keyBy, partition, sortBy, uniqBy } from 'es-toolkit';
import { pageOf, wholeList } from '../../shared/paging.js';
import { found, refuse } from '../../shared/refusals.js';
import { findRow, findRowToVoid } from '../../shared/rows.js';
import { raiseCharges } from '../charges/service.js';
import { liveCharges, voidCharges } from '../corrections/charges.js';
import { allUnits } from '../units/lookup.js';

const LATEST = { order: ['period', 'seq'], descending: true };
const LISTED = [
  'id',
  'seq',
  'name',
  'period',
  'dueDate',
  'readOn',
  'rate',
  'total',
  'amount',
  'voidReason',
];
// A unit that was skipped for longer than this has its last reading typed again.
const BILLS_LOOKED_BACK = 12;

/** By name, each meter's live bills, the newest first. */
async function billsByMeter({ store, building }) {
  const bills = await store.meterBills.find(
    { buildingId: building.id, voidReason: null },
    { ...LATEST, fields: LISTED },
  );
  return Object.values(groupBy(bills, ({ name }) => `meter ${labelKey(name)}`));
}

/** Each unit's reading in the first of these bills that has one, with its `period`. */
async function firstReadings({ store }, bills) {
  const ids = bills.slice(0, BILLS_LOOKED_BACK).map(({ id }) => id);
  const near = sortBy(await store.meterBills.find({ id: ids }), [({ id }) => ids.indexOf(id)]);
  return uniqBy(
    near.flatMap(({ period, readings }) => readings.map((reading) => ({ ...reading, period }))),
    ({ unitId }) => unitId,
  );
}

export async function listMeters(ctx) {
  const meters = (await billsByMeter(ctx)).map(async (bills) => ({
    ...bills[0],
    readings: await firstReadings(ctx, bills),
  }));
  return wholeList(await Promise.all(meters));
}

export const listMeterBills = ({ store, building, query }) =>
  pageOf(
    (options) => store.meterBills.find({ buildingId: building.id }, { ...options, fields: LISTED }),
    LATEST,
    query,
  );

export const showMeterBill = (ctx) => findRow(ctx, 'meterBills', ctx.params.billId);

async function completedReadings(ctx, unitOf) {
  const { name, period, readings } = ctx.body;
  const bills =
    (await billsByMeter(ctx)).find(([bill]) => labelKey(bill.name) === labelKey(name)) ?? [];
  const [earlier, later] = partition(bills, (bill) => bill.period <= period);
  const nearestIn = async (some) => keyBy(await firstReadings(ctx, some), ({ unitId }) => unitId);
  const [lastOf, nextOf] = [await nearestIn(earlier), await nearestIn(later.reverse())];
  return readings.map((reading) => {
    const { label } = found(unitOf[reading.unitId]);
    const [last, next] = [lastOf[reading.unitId], nextOf[reading.unitId]];
    // A month that is read again may not reach into what a later one has billed.
    if (last?.period === period || reading.current > next?.previous)
      refuse('meter_already_read', { label });
    return {
      ...reading,
      previous: reading.previous ?? last?.current ?? refuse('no_last_reading', { label }),
    };
  });
}

export async function billMeters(ctx) {
  const { id = randomUUID(), name, period, dueDate, rate = null, total = null } = ctx.body;
  const units = await allUnits(ctx);
  const unitOf = keyBy(units, (unit) => unit.id);
  const given = await completedReadings(ctx, unitOf);
  const [refusal, readings] = attempt(() => meterCharges({ rate, total, readings: given }));
  if (refusal) refuse(refusal.code, { label: unitOf[refusal.details.unitId]?.label });

  const drafts = readings.map(({ unitId, amount, ...reading }) => ({
    unitId,
    amount,
    period,
    dueDate,
    reading: { ...reading, rate },
  }));
  await raiseCharges(ctx, units, { kind: 'meter', sourceId: id, name }, drafts);
  const amount = sumOf(readings);
  ctx.log('meter.billed', { billId: id, name, period, amount });
  return ctx.store.meterBills.insert({
    id,
    buildingId: ctx.building.id,
    name,
    period,
    dueDate,
    readOn: ctx.today,
    rate,
    total,
    amount,
    readings,
  });
}

export async function voidMeterBill(ctx) {
  const { reason } = ctx.body;
  const bill = await findRowToVoid(ctx, 'meterBills', ctx.params.billId);
  const { id, name, period, amount } = bill;
  await ctx.store.meterBills.update({ id }, { voidReason: reason });
  await voidCharges(ctx, await liveCharges(ctx, { kind: 'meter', sourceId: id, period }), reason);
  ctx.log('meter.voided', { billId: id, name, period, amount, reason });
  return { ...bill, voidReason: reason };
}
