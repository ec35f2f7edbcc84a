import { duesCorrectionSchema, monthAsSeen } from '@sullam/ledger';
import { entryKind } from '../../../shared/outbox';
import { inRows, lock } from '../../../shared/outbox/changes';

const saveCorrection = entryKind('duesCorrection', {
  title: 'dues.correction',
  shows: ({ path, about }, at) => ({
    [path]: lock,
    [at.dues()]: inRows({ [about.period]: lock }, { key: 'period' }),
  }),
  amendBy: duesCorrectionSchema,
});

export const correctDues = (paths, month, correction, amount) =>
  saveCorrection({
    method: 'put',
    path: paths.dues(month.period),
    body: { ...correction, seen: monthAsSeen(month) },
    about: { period: month.period, months: month.months, amount },
  });
