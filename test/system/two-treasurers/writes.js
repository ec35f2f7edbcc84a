import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { editOf } from '../../../src/shared/outbox/edits.js';

export const PERIODS = ['2027-05', '2027-06'];
const date = '2027-05-10';
const reason = 'A slip';

/**
 * Every kind of queued write, made from what a treasurer last read. `target` is where its subject
 * is read, `saw` what she knew of it, and `sets` what it is to hold afterwards.
 */
export function writesFrom(view, below) {
  const any = (rows) => rows[below(rows.length || 1)];
  const live = (list) => any(view[list].filter(({ voidReason }) => !voidReason));
  const amount = () => 10000 * (1 + below(4));
  const word = () => `Word ${below(1000)}`;
  const payment = () => ({
    id: randomUUID(),
    unitId: any(view.units).id,
    amount: amount(),
    date,
    method: 'cash',
    confirmed: true,
  });
  const split = () => ({ name: word(), total: amount(), splitMode: 'equal' });
  const add = (path, fields) => ({ path, body: { id: randomUUID(), ...fields } });

  function edit(path, row, choices) {
    const sets = any(choices);
    const body = row && editOf(row, sets);
    return (
      body && { method: 'PATCH', path, body, target: path, saw: pick(row, Object.keys(sets)), sets }
    );
  }
  const editIn = (list, choices, row = live(list)) => edit(`/${list}/${row?.id}`, row, choices);

  function voidIn(list, names, row = live(list)) {
    if (!row) return null;
    const [target, saw] = [`/${list}/${row.id}`, pick(row, names)];
    return {
      path: `${target}/void`,
      body: { reason, seen: saw },
      target,
      saw,
      sets: { voidReason: reason },
    };
  }

  function decide(move, status, body) {
    const row = any(view.payments.filter((one) => one.status === 'pending'));
    const target = `/payments/${row?.id}`;
    return row && { path: `${target}/${move}`, body, target, sets: { status } };
  }

  function dues() {
    const month = any(view.dues.filter(({ version }) => !version));
    const amountPerUnit = amount();
    const billed = Object.fromEntries(view.units.map(({ id }) => [id, amountPerUnit]));
    return (
      month && {
        ...add('/dues', {
          period: month.id,
          amountPerUnit,
          unitIds: Object.keys(billed),
          previewed: billed,
          seen: { version: null },
        }),
        target: `/dues/draft?period=${month.id}`,
        saw: { billed: {} },
        sets: { billed },
      }
    );
  }

  function duesVoid() {
    const month = any(view.dues.filter(({ version }) => version));
    return (
      month && {
        ...voidIn('dues', ['version'], month),
        target: `/dues/draft?period=${month.id}`,
        sets: { billed: {} },
      }
    );
  }

  function ruleMove() {
    const [move, state] = any([
      ['pause', 'paused'],
      ['resume', 'active'],
    ]);
    const row = live('recurring-charges');
    const target = `/recurring-charges/${row?.id}`;
    return row && { path: `${target}/${move}`, target, sets: { state } };
  }

  function waiver() {
    const charge = live('charges');
    return (
      charge && {
        ...add(`/charges/${charge.id}/waivers`, { amount: 100, reason }),
        target: `/charges/${charge.id}`,
      }
    );
  }

  function refund() {
    const unit = any(view.units.filter(({ balance }) => balance > 0));
    return (
      unit && {
        ...add('/refunds', { unitId: unit.id, amount: unit.balance, date, reason }),
        target: `/units/${unit.id}`,
      }
    );
  }

  return {
    payment: () => ({ path: '/payments', body: payment() }),
    payments: () => ({ path: '/payments/batch', body: { payments: [payment()] } }),
    confirm: () => decide('confirm', 'confirmed', {}),
    reject: () => decide('reject', 'rejected', { reason }),
    paymentVoid: () =>
      voidIn(
        'payments',
        [],
        any(view.payments.filter(({ status }) => status === 'confirmed')) ?? null,
      ),
    expense: () => add('/expenses', { amount: amount(), date, category: 'water' }),
    expenseEdit: () => editIn('expenses', [{ amount: amount() }, { note: word() }]),
    expenseVoid: () => voidIn('expenses', ['amount']),
    income: () => add('/incomes', { amount: amount(), date, source: word() }),
    units: () => ({
      path: '/units/batch',
      body: { units: [{ id: randomUUID(), label: `N${below(3)}` }] },
      target: '/units',
    }),
    unit: () => editIn('units', [{ areaM2: 1 + below(500) }, { ownerName: word() }], view.units[0]),
    building: () => edit('', view.building, [{ name: word() }, { name: word(), howToPay: word() }]),
    rule: () =>
      add('/recurring-charges', { ...split(), frequency: 'monthly', startDate: '2027-09-01' }),
    ruleEdit: () => editIn('recurring-charges', [{ total: amount() }, { name: word() }]),
    collection: () => add('/collections', { ...split(), dueDate: date }),
    autoDues: () => ({ method: 'PUT', path: '/dues/automatic', body: { enabled: below(2) === 0 } }),
    ruleMove,
    dues,
    duesVoid,
    waiver,
    refund,
  };
}
