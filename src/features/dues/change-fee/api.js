import { cyclesOf } from '@sullam/ledger';
import { sortBy } from 'es-toolkit';
import { entryKind } from '../../../shared/outbox';

const including = (plan, plans = []) =>
  sortBy([...plans.filter(({ from }) => from !== plan.from), { ...plan, waiting: true }], ['from']);

const savePlan = entryKind('feePlan', {
  title: 'feePlan.title',
  shows: ({ body }, at) => ({
    [at.feePlan]: (answer) => ({ ...answer, history: including(body, answer.history) }),
    [at.building]: (building) => ({
      ...building,
      hasFeePlan: true,
      cycles: cyclesOf(including(body, building.cycles)),
    }),
  }),
  editIn: () => ['ChangeFee'],
});

export const changeFeePlan = (paths, plan) =>
  savePlan({
    method: 'put',
    path: paths.feePlan,
    body: plan,
    about: { period: plan.from, amount: plan.amountPerUnit ?? plan.total },
  });
