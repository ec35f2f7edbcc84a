import { groupBy, mapKeys } from 'es-toolkit';
import { entryKind } from '../../shared/outbox';
import { addRows, inRows, setFields, standIn } from '../../shared/outbox/changes';
import { todayIn } from '../../shared/session/today';

const LABELS_SHOWN = 8;

/** A unit as the list would give it before its first bill. */
function listed({ openingBalance = 0, ...unit }) {
  const today = todayIn();
  const status = openingBalance < 0 ? 'behind' : openingBalance > 0 ? 'credit' : 'paid';
  return {
    ...unit,
    openingBalance,
    status,
    archived: false,
    balance: openingBalance,
    toPay: Math.max(0, -openingBalance),
    spare: Math.max(0, openingBalance),
    ahead: 0,
    pending: 0,
    usual: 0,
    expected: 0,
    collected: 0,
    coming: null,
    since: openingBalance < 0 ? today : null,
    ages: openingBalance < 0 ? [-openingBalance, 0, 0, 0] : null,
    caption: openingBalance === 0 ? { kind: 'nothingBilled' } : null,
  };
}

const notebookRow = ({ id, toPay }) => ({
  unitId: id,
  earlier: toPay,
  states: [],
  left: [],
});

/** Moves each waiting unit to where the server will put it. */
function inPlace(answer) {
  const ids = new Set(answer.items.map(({ id }) => id));
  const before = groupBy(answer.items, ({ beforeId }) => (ids.has(beforeId) ? beforeId : 'end'));
  const upTo = (id) => (before[id] ?? []).flatMap((unit) => [...upTo(unit.id), unit]);
  return { ...answer, items: upTo('end') };
}

export const saveNewUnits = entryKind('units', {
  title: 'outbox.kind.units',
  shows({ body }, at) {
    const units = body.units.map(listed);
    const changed = Object.fromEntries(
      (body.changes ?? []).map((edit) => [edit.id, setFields(edit)]),
    );
    return {
      ...mapKeys(changed, (_, id) => at.units(id)),
      [at.units()]: [inRows(changed), addRows(units, { last: true }), inPlace],
      [at.notebook()]: addRows(units.map(notebookRow), {
        list: 'rows',
        key: 'unitId',
        last: true,
      }),
      ...Object.fromEntries(
        units.flatMap((unit) => [
          [at.units(unit.id), standIn(unit)],
          [at.units(unit.id, 'ledger'), standIn({ items: [], next: null })],
        ]),
      ),
    };
  },
  lines: (f, { body: { units }, about: { count } }) => [
    count > Math.min(units.length, LABELS_SHOWN)
      ? f.t('units.count', { count })
      : f.list(units.map(({ label }) => f.unit(label))),
  ],
  editIn: () => ['AddUnits'],
});
