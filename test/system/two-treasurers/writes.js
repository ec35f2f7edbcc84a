import { randomUUID } from 'node:crypto';
import { versionOfPlans } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { date, makersFor, reason } from './makers.js';

const isPending = ({ status }) => status === 'pending';
const isConfirmed = ({ status }) => status === 'confirmed';
const isBilled = ({ version }) => version;

function paying({ view, any, live, amount, add, move, voidIn }) {
  const payment = () => ({
    id: randomUUID(),
    unitId: live('units').id,
    amount: amount(),
    date,
    method: 'cash',
    confirmed: true,
  });
  const decide = (step, status, where = isPending) =>
    move('payments', step, { where, body: { reason }, sets: { status } });
  const isRepeat = ({ id }) => view.twins.some(({ payments }) => payments[1].id === id);
  return {
    payment: () => ({ path: '/payments', body: payment() }),
    payments: () => ({ path: '/payments/batch', body: { payments: [payment()] } }),
    confirm: () => decide('confirm', 'confirmed'),
    reject: () => decide('reject', 'rejected'),
    withdraw: () =>
      decide('withdraw', 'withdrawn', (one) => isPending(one) && one.recordedBy === view.userId),
    confirmations(row = live('payments', isPending)) {
      const sets = { status: 'confirmed' };
      return (
        row && {
          path: '/payments/confirm',
          body: { paymentIds: [row.id] },
          target: `/payments/${row.id}`,
          sets,
        }
      );
    },
    reissue: () =>
      move('payments', 'reissue', {
        where: isConfirmed,
        body: { reason, amount: amount(), method: 'other' },
        sets: { status: 'voided' },
      }),
    paymentVoid: () => voidIn('payments', [], isConfirmed),
    keep: () => move('payments', 'keep', { where: isRepeat, sets: { isTwin: false } }),
    twinVoid(write = voidIn('payments', [], isRepeat)) {
      const saw = { isTwin: true };
      return write && { ...write, saw, body: { reason, seen: saw } };
    },
    refund(unit = any(view.units.filter(({ balance }) => balance > 0))) {
      const refund = { unitId: unit?.id, amount: unit?.balance, date, reason };
      return unit && { ...add('/refunds', refund), target: `/units/${unit.id}` };
    },
    refundVoid: () => voidIn('refunds', ['amount']),
    messageMarks: () => ({ path: '/sending/marks', body: { kind: 'summary', refs: ['2027-04'] } }),
    reminderMark: () => ({ path: '/reminders/opened', body: { unitIds: [live('units').id] } }),
  };
}

function dues({ view, any, live, amount, add, voidIn }) {
  const draftOf = ({ id }) => `/dues/draft?period=${id}`;
  function correct(units, month = live('dues', isBilled)) {
    if (!month) return null;
    const amounts = Object.fromEntries(units.map(({ id }) => [id, amount()]));
    const saw = pick(month, ['version']);
    return {
      method: 'PUT',
      path: `/dues/${month.id}`,
      body: { amounts, reason, seen: saw },
      target: draftOf(month),
      saw,
      sets: { billed: { ...month.billed, ...amounts } },
    };
  }
  return {
    dues(month = live('dues', (one) => !isBilled(one))) {
      if (!month) return null;
      const amountPerUnit = amount();
      const billed = Object.fromEntries(view.units.map(({ id }) => [id, amountPerUnit]));
      const run = {
        period: month.id,
        amountPerUnit,
        unitIds: Object.keys(billed),
        previewed: billed,
      };
      return {
        ...add('/dues', { ...run, seen: { version: null } }),
        target: draftOf(month),
        saw: { billed: {} },
        sets: { billed },
      };
    },
    duesVoid: (month = live('dues', isBilled)) =>
      month && {
        ...voidIn('dues', ['version'], (one) => one === month),
        target: draftOf(month),
        sets: { billed: {} },
      },
    duesCorrection: () => correct([live('units')]),
    duesReplacement: () => correct(view.units),
    autoDues: () => ({
      method: 'PUT',
      path: '/dues/automatic',
      body: { enabled: any([true, false]) },
    }),
    feePlan() {
      const saw = { version: versionOfPlans(view.plans) };
      const plan = { from: any(['2028-01', '2028-07']), amountPerUnit: amount(), seen: saw };
      return { ...add('/fee-plan', plan), method: 'PUT', target: '/fee-plan', saw };
    },
    feePlanCancelling(plan = any(view.plans.slice(1))) {
      const path = `/fee-plan/${plan?.id}`;
      return plan && { method: 'DELETE', path, target: path, sets: { isGone: true } };
    },
  };
}

function charging({ any, live, amount, word, add, move, editIn, voidIn }) {
  const split = () => ({ name: word(), total: amount(), splitMode: 'equal' });
  return {
    charge: () =>
      add('/charges', { unitId: live('units').id, name: word(), amount: amount(), dueDate: date }),
    void: () => voidIn('charges', ['amount']),
    waiver: () => move('charges', 'waivers', { seen: ['amount'], body: { amount: 100, reason } }),
    waiverVoid: () => voidIn('waivers', ['amount']),
    rule: () =>
      add('/recurring-charges', { ...split(), frequency: 'monthly', startDate: '2027-09-01' }),
    ruleEdit: () => editIn('recurring-charges', [{ total: amount() }, { name: word() }]),
    ruleMove: (state = any(['paused', 'active'])) =>
      move('recurring-charges', state === 'paused' ? 'pause' : 'resume', { sets: { state } }),
    collection: () => add('/collections', { ...split(), dueDate: date }),
    collectionVoid: () => voidIn('collections', [], ({ finishedOn }) => !finishedOn),
    repairFinish: () =>
      move('collections', 'finish', {
        where: ({ finishedOn }) => !finishedOn,
        sets: { finishedOn: date },
      }),
    repairReopen: () =>
      move('collections', 'reopen', {
        where: ({ finishedOn }) => finishedOn,
        seen: ['finishedOn'],
        body: { reason },
        sets: { finishedOn: null },
      }),
    meterBill() {
      const readings = [{ unitId: live('units').id, previous: 0, current: 100 }];
      const bill = { name: 'Water', period: '2027-05', dueDate: date, rate: 250, readings };
      return { ...add('/meter-bills', bill), target: '/meters' };
    },
    meterVoid: () => voidIn('meter-bills'),
  };
}

function spending({ view, any, amount, word, add, edit, move, editIn, voidIn, removeFrom }) {
  const expense = (more) =>
    add('/expenses', { amount: amount(), date, category: 'water', ...more });
  return {
    expense: () => ({ ...expense({ date: any([date, '2027-03-15']) }), target: '' }),
    expenseEdit: () => editIn('expenses', [{ amount: amount() }, { note: word() }]),
    expenseVoid: () => voidIn('expenses', ['amount']),
    income: () => add('/incomes', { amount: amount(), date, source: word() }),
    incomeEdit: () => editIn('incomes', [{ amount: amount() }, { note: word() }]),
    incomeVoid: () => voidIn('incomes', ['amount']),
    category: () => add('/categories', { name: word(), icon: 'fuel' }),
    categoryEdit: () => editIn('categories', [{ name: word() }]),
    usualBill: () => add('/usual-bills', { name: word(), category: 'water' }),
    usualBillEdit: () => editIn('usual-bills', [{ amount: amount() }, { name: word() }]),
    usualBillRemoval: () => removeFrom('usual-bills'),
    cashAccount: () => add('/cash-accounts', { name: word(), kind: 'bank' }),
    cashAccountEdit: () => editIn('cash-accounts', [{ name: word() }]),
    cashCount() {
      const counted = amount();
      return move('cash-accounts', 'counts', {
        seen: ['balance'],
        body: { counted, date },
        sets: { balance: counted },
      });
    },
    cashTransfer([from, to] = view['cash-accounts']) {
      return to && add('/cash-transfers', { fromId: from.id, toId: to.id, amount: amount(), date });
    },
    transferVoid: () => voidIn('cash-transfers'),
    budget: () =>
      edit('/budgets/2027', view.budget, [{ reserve: amount() }, { otherIncome: amount() }]),
    closing: () => ({
      path: '/closings',
      body: { through: '2027-03-31' },
      target: '',
      sets: { closedThrough: '2027-03-31' },
    }),
    reopening(saw = pick(view.building, ['closedThrough'])) {
      const sets = { closedThrough: null };
      return (
        saw.closedThrough && {
          path: '/closings/reopen',
          body: { reason, seen: saw },
          target: '',
          saw,
          sets,
        }
      );
    },
  };
}

function units({ view, below, word, add, edit, editIn, removeFrom }) {
  return {
    building: () => edit('', view.building, [{ name: word() }, { name: word(), howToPay: word() }]),
    units: () => ({
      path: '/units/batch',
      body: { units: [{ id: randomUUID(), label: `N${below(3)}` }] },
      target: '/units',
    }),
    unit: () => editIn('units', [{ areaM2: 1 + below(500) }, { ownerName: word() }]),
    phone: () => editIn('units', [{ phone: `+20100000000${below(10)}` }]),
    unitOrder() {
      const version = view.units.map(({ id }) => id);
      const body = { unitIds: version.toReversed(), seen: { version } };
      return {
        method: 'PUT',
        path: '/units/order',
        body,
        target: `/order/${version}`,
        saw: body.seen,
        sets: { version: body.unitIds },
      };
    },
    unitType: () => add('/unit-types', { name: word(), factor: 2 }),
    unitTypeEdit: () => editIn('unit-types', [{ factor: 1 + below(4) }, { name: word() }]),
    unitTypeRemoval: () => removeFrom('unit-types'),
    unitGroup: () => add('/unit-groups', { name: word(), unitIds: [view.units[0].id] }),
    unitGroupEdit: () => editIn('unit-groups', [{ name: word() }]),
    unitGroupRemoval: () => removeFrom('unit-groups'),
  };
}

/** Every kind of queued write, by name. One gives nothing if the view has nothing for it to act on. */
export const writesFrom = (view, below) =>
  Object.assign(
    {},
    ...[paying, dues, charging, spending, units].map((area) => area(makersFor(view, below))),
  );
