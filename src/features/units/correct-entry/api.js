import { refundSchema, waiverSchema } from '@sullam/ledger';
import { cashOnItsWay } from '../../../entities/cash/changes';
import { entryKind } from '../../../shared/outbox';
import { addRows, inRows, lock } from '../../../shared/outbox/changes';
import { todayIn } from '../../../shared/session/today';

const ledgerRow = (type, body) => addRows([{ date: todayIn(), ...body, type, balance: null }]);

const saveWaiver = entryKind('waiver', {
  title: 'outbox.kind.waiver',
  shows: ({ path, body, about }, at) => ({
    [at.units(about.unitId, 'ledger')]: [
      inRows({ [path.split('/').at(-2)]: lock }),
      ledgerRow('waiver', { ...body, charge: about.charge }),
    ],
  }),
  amendBy: waiverSchema,
});

const saveRefund = entryKind('refund', {
  title: 'outbox.kind.refund',
  shows: ({ body }, at) => ({
    [at.units(body.unitId, 'ledger')]: ledgerRow('refund', body),
    ...cashOnItsWay([{ ...body, type: 'refund' }], at),
  }),
  amendBy: refundSchema,
});

export const waiveCharge = (paths, charge, waiver, { id: unitId, label }) =>
  saveWaiver({
    path: paths.charges(charge.id, 'waivers'),
    body: { ...waiver, seen: { amount: charge.amount, waived: charge.waived } },
    about: { unitId, label, amount: waiver.amount, charge: charge.charge },
  });

export const refundCredit = (paths, refund, { label }) =>
  saveRefund({ path: paths.refunds(), body: refund, about: { label, amount: refund.amount } });
