import { unitListTotals } from '@sullam/ledger';
import { useFormat } from '../../shared/i18n';
import { CardSlice, Notice } from '../../shared/ui';
import { UnitLine } from '../unit/parts';
import { weightsOf } from '../unit/status';

export function DraftLine({ unit, place, action, ...props }) {
  const f = useFormat();
  const opening = unit.openingBalance;
  const caption = f.facts(
    ...weightsOf(f, unit),
    f.code(unit.phone),
    opening &&
      `${f.t(`units.column.${opening < 0 ? 'debt' : 'credit'}`)} ${f.amount(Math.abs(opening))}`,
  );
  return (
    <CardSlice {...place} action={action}>
      <UnitLine unit={unit} caption={caption} {...props} />
    </CardSlice>
  );
}

export function DraftTotals({ units }) {
  const f = useFormat();
  const totals = unitListTotals(units);
  const opening = (side) =>
    totals[side] > 0 && f.t(`unitList.total.${side}`, { amount: f.money(totals[side]) });
  return (
    <Notice icon="sigma">
      {f.facts(
        f.t('units.count', totals),
        ...weightsOf(f, totals),
        opening('debt'),
        opening('credit'),
      )}
    </Notice>
  );
}
