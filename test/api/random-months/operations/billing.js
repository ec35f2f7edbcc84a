import assert from 'node:assert/strict';
import { addDays, addMonths } from '@sullam/ledger';
import { monthOf } from '../model.js';
import { because, voiding } from '../support.js';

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
  const { id } = await b.post('/collections', {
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
        source: id,
        name: 'Lift',
        period,
        day: `${period}-15`,
        amount,
      });
  }
}
raiseCollection.weight = 2;

export async function addRule({ b, model, onNewDay }) {
  let day = `${monthOf(model.today)}-20`;
  const total = 100 * model.units.length;
  const { id } = await b.post('/recurring-charges', {
    name: 'Guard',
    total,
    splitMode: 'equal',
    frequency: 'monthly',
    startDate: day,
  });
  function bill() {
    for (; day <= model.today; day = `${addMonths(day, 1)}-20`) {
      for (const unit of model.units)
        model.charges.push({
          unit,
          kind: 'recurring',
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
