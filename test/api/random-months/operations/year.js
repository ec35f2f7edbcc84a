import assert from 'node:assert/strict';
import { addMonths, lastDayOf } from '@sullam/ledger';
import { attempt, because } from '../support.js';
import * as billing from './billing.js';
import * as cash from './cash.js';
import * as correcting from './correcting.js';
import * as paying from './paying.js';
import * as spending from './spending.js';

const OTHERS = Object.values({ ...billing, ...cash, ...correcting, ...paying, ...spending });

/** Any other step, in books that are closed through last month. It is refused whole, or leaves them as they were. */
export async function inClosedBooks(step) {
  const { b, model, any } = step;
  const months = [-1, -2, -3].map((back) => addMonths(model.today, back));
  const through = lastDayOf(months[0]);
  const isWaiting = model.payments.some((one) => one.pending && !one.voided && one.day <= through);
  if (!(await attempt(b, !isWaiting, '/closings', { through }))) return;

  const figures = () => Promise.all(months.map((month) => b.get(`/reports/${month}`)));
  const approved = await figures();
  await any(OTHERS)(step).catch((error) => assert.match(error.message, /period_closed/));
  assert.deepEqual(await figures(), approved);
  await b.post('/closings/reopen', because);
}
inClosedBooks.weight = 8;

export async function startTheYear({ b, model, below }) {
  model.yearStart = 1 + below(12);
  await b.patch('', { yearStart: model.yearStart });
}

export async function budget({ b, model, amount, pastDay }) {
  const year = pastDay.slice(0, 4);
  const { fee } = await b.patch(`/budgets/${year}`, { spending: { water: amount * 100 } });
  assert.equal(fee, 100 * Math.ceil(amount / 12 / model.units.length));
  model.budgets = { ...model.budgets, [year]: amount * 100 };
}
