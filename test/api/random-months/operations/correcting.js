import { monthOf, net, sum } from '../model.js';
import { anyTenancy, attempt, because, voiding } from '../support.js';

export async function waive({ b, model, any, amount }) {
  const charge = any(model.charges);
  const fits = charge && !charge.voided && amount <= net(charge);
  const waiver =
    charge && (await attempt(b, fits, `/charges/${charge.id}/waivers`, { amount, ...because }));
  if (!waiver) return;
  (charge.waivers ??= []).push({
    id: waiver.id,
    givenOn: model.today,
    amount,
    day: [charge.day, model.today].sort()[1],
  });
  charge.wasLowered = true;
}
waive.weight = 2;

export async function voidWaiver({ b, model, any }) {
  const waiver = any(
    model.live('charges').flatMap(({ waivers = [] }) => waivers.filter(({ id }) => id)),
  );
  if (waiver && (await attempt(b, !waiver.voided, `/waivers/${waiver.id}/void`, because)))
    waiver.voided = true;
}

export async function refund({ b, model, unit, any, pastDay }) {
  const day = any([model.today, pastDay]);
  const tenancy = anyTenancy({ model, unit, any });
  const paid = sum(model.live('payments', unit, day).filter((one) => one.tenancy === tenancy));
  const credit = tenancy
    ? Math.min(model.ownBalance(tenancy), paid)
    : Math.min(model.balance(unit, day), model.balance(unit), model.creditOf(unit));
  const amount = any([100, Math.max(1, credit), Math.max(1, credit + 1)]);
  const saved = await attempt(b, amount <= credit, '/refunds', {
    unitId: b.ids[unit],
    householdId: tenancy?.id ?? b.ids[unit],
    amount,
    date: day,
    ...because,
  });
  if (!saved) return;
  for (const charge of model.live('charges', unit))
    charge.wasLowered ||= charge.day > model.today && charge.kind !== 'collection';
  model.refund({
    id: saved.id,
    seq: saved.seq,
    unit,
    tenancy,
    kind: 'refund',
    period: monthOf(day),
    day,
    amount,
  });
}
refund.weight = 3;

export async function changeOpening({ b, model, unit, any }) {
  const openingBalance = any([-900, -200, 0, 300, 800]);
  await b.patch(`/units/${b.ids[unit]}`, { openingBalance });
  model.live('oldDebts', unit)[0].amount = Math.max(0, -openingBalance);
  model.live('oldCredits', unit)[0].amount = Math.max(0, openingBalance);
}

export const voidCharge = voiding('charges');
export const voidRefund = voiding('refunds');
