import { periodOf, singleChargeSchema } from '@sullam/ledger';
import { entryKind } from '../../../shared/outbox';
import { addRows } from '../../../shared/outbox/changes';

const ledgerRow = ({ dueDate: date, ...charge }) => ({
  ...charge,
  type: 'charge',
  kind: 'single',
  date,
  period: periodOf(date),
  balance: null,
});

const saveCharge = entryKind('charge', {
  title: 'dues.singleCharge',
  shows: ({ body }, at) => ({ [at.units(body.unitId, 'ledger')]: addRows([ledgerRow(body)]) }),
  amendBy: singleChargeSchema,
});

export const addCharge = (paths, charge, { label }) =>
  saveCharge({
    path: paths.charges(),
    body: charge,
    about: { label, name: charge.name, amount: charge.amount },
  });
