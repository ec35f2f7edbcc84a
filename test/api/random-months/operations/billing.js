import assert from 'node:assert/strict';
import { addDays, addMonths } from '@sullam/ledger';
import { monthOf, waivedBy } from '../model.js';
import { attempt, because, voiding } from '../support.js';

export async function billDues({ b, model, below, amount }) {
  const period = addMonths(model.today, below(5) - 2);
  const day = addDays(`${period}-01`, below(40) - 5);
  const billed = model
    .live('charges')
    .filter((one) => one.kind === 'dues' && one.period === period);
  const missing = model.units.filter((unit) => !billed.some((one) => one.unit === unit));
  assert.equal((await b.bill(period, amount, { dueDate: day })).created, missing.length);
  for (const unit of missing) model.charges.push({ unit, kind: 'dues', period, day, amount });
}
billDues.weight = 3;

export async function voidDues({ b, model, any }) {
  const dues = model.live('charges').filter(({ kind }) => kind === 'dues');
  const period = any(dues)?.period;
  if (period) await b.post(`/dues/${period}/void`, because);
  for (const charge of dues) charge.voided = charge.period === period;
}

export async function raiseCollection({ b, model, below, amount }) {
  const [first, instalments] = [addMonths(model.today, below(3) - 1), 1 + below(4)];
  const total = amount * instalments * model.units.length;
  const ownersPay = below(3) === 0;
  const { id } = await b.post('/collections', {
    ownersPay,
    name: 'Lift',
    total,
    splitMode: 'equal',
    dueDate: `${first}-15`,
    instalments,
  });
  model.collections.push({ id });
  for (let index = 0; index < instalments; index += 1) {
    const period = addMonths(first, index);
    for (const unit of model.units)
      model.charges.push({
        unit,
        kind: 'collection',
        ownersPay,
        source: id,
        name: 'Lift',
        period,
        day: `${period}-15`,
        amount,
      });
  }
}
raiseCollection.weight = 2;

export async function addRule({ b, model, below, onNewDay }) {
  const ownersPay = below(3) === 0;
  let day = `${monthOf(model.today)}-20`;
  const total = 100 * model.units.length;
  const { id } = await b.post('/recurring-charges', {
    name: 'Guard',
    total,
    splitMode: 'equal',
    frequency: 'monthly',
    ownersPay,
    startDate: day,
  });
  function bill() {
    for (; day <= model.today; day = `${addMonths(day, 1)}-20`) {
      for (const unit of model.units)
        model.charges.push({
          unit,
          kind: 'recurring',
          ownersPay,
          source: id,
          name: 'Guard',
          period: monthOf(day),
          day,
          amount: 100,
        });
    }
  }
  onNewDay.push(bill);
  bill();
}

export const voidCollection = voiding('collections');

export async function correctDues({ b, model, any, below, amount }) {
  const dues = model.live('charges').filter(({ kind }) => kind === 'dues');
  const charge = any(dues);
  if (!charge) return;
  const { period, unit } = charge;
  const dueDate = addDays(`${period}-01`, below(35));
  const body = { amounts: { [b.ids[unit]]: amount }, dueDate, ...because };
  if (!(await attempt(b, amount >= waivedBy(charge), `/dues/${period}`, body, 'PUT'))) return;
  Object.assign(charge, { wasLowered: charge.wasLowered || amount < charge.amount, amount });
  for (const one of dues.filter((other) => other.period === period)) {
    one.day = dueDate;
    for (const waiver of one.waivers ?? []) waiver.day = [dueDate, waiver.givenOn].sort()[1];
  }
}

export async function addCharge({ b, model, unit, amount, below }) {
  const day = addDays(model.today, below(60) - 20);
  const ownersPay = below(3) === 0;
  await b.post('/charges', { unitId: b.ids[unit], name: 'Key', amount, dueDate: day, ownersPay });
  model.charges.push({
    unit,
    kind: 'single',
    name: 'Key',
    period: monthOf(day),
    day,
    amount,
    ownersPay,
  });
}

export async function billMeter({ b, model, unit, amount, pastDay: day }) {
  const [name, period] = [`Meter ${model.charges.length}`, monthOf(day)];
  await b.post('/meter-bills', {
    name,
    period,
    dueDate: day,
    rate: 2,
    readings: [{ unitId: b.ids[unit], previous: 0.5, current: amount }],
  });
  model.charges.push({ unit, kind: 'meter', name, period, day, amount: 2 * amount - 1 });
}
