import { duesCorrectionSchema } from '@sullam/ledger';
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

export const correctDues = (paths, { period, months, version }, correction, amount) =>
  saveCorrection({
    method: 'put',
    path: paths.dues(period),
    body: { ...correction, seen: { version } },
    about: { period, months, amount },
  });
