import { entryKind } from '../../../shared/outbox';
import { addRows, inRows, setFields } from '../../../shared/outbox/changes';

const STATE_AFTER = { pause: 'paused', resume: 'active', stop: 'stopped' };

const about = ({ id, name, total }) => ({ id, name, amount: total });

const showRule = (id, fields, at) => ({
  [at.rules(id)]: setFields(fields),
  [at.rules()]: inRows({ [id]: setFields(fields) }),
});

// Release 1.0.0 queued edits and pauses under this name too. Only a new rule has an id in its body.
const saveRule = entryKind('rule', {
  title: 'outbox.kind.rule',
  shows: ({ body }, at) => (body?.id ? { [at.rules()]: addRows([body]) } : {}),
  editIn: ({ body }) => body?.id && ['EditRule'],
});

const saveRuleEdit = entryKind('ruleEdit', {
  title: 'outbox.kind.rule',
  shows: (entry, at) => showRule(entry.about.id, entry.body, at),
  editIn: (entry) => ['EditRule', { ruleId: entry.about.id }],
});

const saveRuleMove = entryKind('ruleMove', {
  title: 'outbox.kind.rule',
  shows: ({ about: { id, move } }, at) =>
    showRule(id, { state: STATE_AFTER[move], active: move === 'resume' }, at),
  lines: (f, entry) => [f.t(`recurring.move.${entry.about.move}`)],
});

const saveCollection = entryKind('collection', {
  title: 'outbox.kind.collection',
  shows: ({ body }, at) => ({ [at.collections()]: addRows([body]) }),
  editIn: () => ['NewCollection'],
});

export const createRule = (paths, rule) =>
  saveRule({ path: paths.rules(), body: rule, about: about(rule) });

export const changeRule = (paths, rule, edit, entryId) =>
  saveRuleEdit({
    id: entryId,
    method: 'patch',
    path: paths.rules(rule.id),
    body: edit,
    about: about({ ...rule, ...edit }),
  });

/** `move` is `pause`, `resume` or `stop`. */
export const moveRule = (paths, rule, move) =>
  saveRuleMove({ path: paths.rules(rule.id, move), about: { ...about(rule), move } });

export const raiseCollection = (paths, collection) =>
  saveCollection({ path: paths.collections(), body: collection, about: about(collection) });
