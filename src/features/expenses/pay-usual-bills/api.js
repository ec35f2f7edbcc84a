import { entryKind } from '../../../shared/outbox';
import { addRows, dropRow, inRows, setFields } from '../../../shared/outbox/changes';

const CHANGES = {
  post: (id, body) => addRows([body], { last: true }),
  patch: (id, body) => inRows({ [id]: setFields(body) }),
  delete: (id) => dropRow(id),
};

const saveBill = entryKind('usualBill', {
  title: ({ method }) => (method === 'delete' ? 'bills.remove' : 'bills.one'),
  shows: ({ method, body, about }, at) => ({ [at.usualBills()]: CHANGES[method](about.id, body) }),
});

const about = ({ id, name }) => ({ id, name });

export const addBill = (paths, bill) =>
  saveBill({ path: paths.usualBills(), body: bill, about: about(bill) });

export const changeBill = (paths, bill, edit, options) =>
  saveBill(
    { method: 'patch', path: paths.usualBills(bill.id), body: edit, about: about(bill) },
    options,
  );

export const removeBill = (paths, bill) =>
  saveBill({ method: 'delete', path: paths.usualBills(bill.id), about: about(bill) });
