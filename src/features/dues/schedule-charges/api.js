import { save } from '../../../shared/outbox';

const about = ({ name, total }) => ({ name, amount: total });

export const createRule = (paths, rule) =>
  save({ kind: 'rule', path: paths.rules(), body: rule, about: about(rule), edit: ['EditRule'] });

export const changeRule = (paths, { id, ...terms }, entryId) =>
  save({
    id: entryId,
    kind: 'rule',
    method: 'put',
    path: paths.rules(id),
    body: terms,
    about: about(terms),
    edit: ['EditRule', { ruleId: id }],
  });

/** `move` is `pause`, `resume` or `stop`. */
export const moveRule = (paths, rule, move) =>
  save({ kind: 'rule', path: paths.rules(rule.id, move), about: about(rule) });

export const switchAutoDues = (paths, enabled) =>
  save({ kind: 'autoDues', method: 'put', path: paths.dues('automatic'), body: { enabled } });

export const raiseCollection = (paths, collection) =>
  save({
    kind: 'collection',
    path: paths.collections(),
    body: collection,
    about: about(collection),
    edit: ['NewCollection'],
  });
