import {
  dueDateIn,
  duesDrafts,
  feesToJoin,
  openDayFrom,
  previewOf,
  shareBeforeNewcomers,
  withOwnFees,
} from '@sullam/ledger';
import { mapValues, sum } from 'es-toolkit';
import { useState } from 'react';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { feesOf } from '../../../entities/fee-plan/terms';
import { outcomeOf, readable } from '../../../entities/split/hooks';
import { newId } from '../../../shared/api/new-id';
import { useFinish } from '../../../shared/ui';
import { generateDues } from './api';

/** What each unit with no dues for the cycle would pay. One that was excused starts at nothing. */
function offersIn(units, cycle, { billed, taken = [], excused = [] }) {
  const fees = cycle.plan && outcomeOf(() => feesToJoin(units, cycle.plan, billed)).previewed;
  const asked = units.map(({ id }) => ({
    unitId: id,
    amount: (!excused.includes(id) && fees?.[id]) || 0,
  }));
  return Object.fromEntries(
    duesDrafts(asked, cycle, taken).map(({ unitId, amount }) => [unitId, amount]),
  );
}

/** Bills the units that a billed `month` lacks. */
export function useMissingUnits(units, cycle, month) {
  const paths = usePaths();
  const finish = useFinish();
  const building = useBuilding();
  const { period, months, plan } = cycle;
  const [id] = useState(newId);
  const [typed, setTyped] = useState({});
  const [day, setDueDate] = useState(null);
  const [lasts, setLasts] = useState(null);

  const amounts = mapValues(offersIn(units, cycle, month), (offer, unit) => typed[unit] ?? offer);
  const overrides = readable(amounts);
  const added = sum(Object.values(overrides));
  const dueDate = day ?? openDayFrom(building, month.dueDate ?? dueDateIn(period, building.dueDay));

  const usual = feesOf(units, plan);
  const isWhole = (unitId) => !month.billed[unitId] && months === plan.cycleMonths;
  const differs =
    Boolean(usual.previewed) &&
    Object.keys(overrides).every(isWhole) &&
    Object.entries(overrides).some(([unit, own]) => own > 0 && own !== usual.previewed[unit]);
  // Under a total a newcomer either adds to it or lowers everyone's share, so neither is assumed.
  const isUndecided = differs && Boolean(plan.total) && lasts === null;
  const fromNowOn = differs && Boolean(lasts);
  const newcomers =
    fromNowOn && shareBeforeNewcomers(units, plan, month.billed) ? Object.keys(overrides) : [];
  const later = fromNowOn ? feesOf(units, withOwnFees(units, plan, overrides, newcomers)) : usual;

  async function generate() {
    const customAmounts = previewOf(
      units.map(({ id: unitId }) => ({
        unitId,
        amount: overrides[unitId] ?? month.billed[unitId],
      })),
    );
    const total = sum(Object.values(customAmounts));
    const terms = total > 0 && { splitMode: 'custom', customAmounts, total };
    const lasting = fromNowOn ? { fromNowOn } : { once: true };
    const run = { id, period, dueDate, ...terms, overrides, ...lasting };
    await generateDues(paths, run, { amount: added, months }, month.version);
    finish();
  }

  return {
    amounts,
    total: added + sum(Object.values(month.billed)),
    dueDate,
    setDueDate,
    touched: Object.keys(typed).length > 0,
    setAmount: (unitId, amount) => setTyped({ ...typed, [unitId]: amount }),
    differs,
    fromNowOn: isUndecided ? null : fromNowOn,
    setLasts,
    laterTotal: later.total,
    canSave: !isUndecided && !Object.values(amounts).some(Number.isNaN),
    generate,
  };
}
