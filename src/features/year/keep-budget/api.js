import { entryKind } from '../../../shared/outbox';
import { setFields } from '../../../shared/outbox/changes';

const saveBudget = entryKind('budget', {
  title: 'budget.title',
  shows: ({ path, body }) => ({ [path]: setFields(body) }),
  lines: (f, { about }) => [f.yearName(about.year)],
  editIn: ({ about }) => ['EditBudget', about],
});

export const changeBudget = (paths, year, edit, entryId) =>
  saveBudget({
    id: entryId,
    method: 'patch',
    path: paths.budgets(year),
    body: edit,
    about: { year },
  });
