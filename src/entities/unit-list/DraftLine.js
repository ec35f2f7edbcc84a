import { changedFields, unitListTotals } from '@sullam/ledger';
import { useFormat } from '../../shared/i18n';
import { CardSlice, Notice, Text } from '../../shared/ui';
import { UnitLine } from '../unit/parts';
import { weightsOf } from '../unit/status';

export function monthsOwed(f, { openingMonths }) {
  const month = openingMonths?.[0] && f.month(openingMonths[0].period);
  return openingMonths?.length > 1 ? f.t('unitList.since', { month }) : month;
}

function changesText(f, unit) {
  const shows = {
    ownerName: f.text,
    phone: f.code,
    areaM2: f.number,
    shares: f.number,
    openingBalance: f.balance,
  };
  return changedFields(unit.before, unit)
    .filter((name) => shows[name])
    .map((name) => {
      const [was, now] = [unit.before, unit].map(
        (version) => version[name] && shows[name](version[name]),
      );
      const field = f.t(`unitList.role.${name === 'openingBalance' ? 'balance' : name}`);
      return f.t(was ? 'unitList.changed' : 'unitList.filledIn', {
        field,
        was,
        now: now || f.t('unitList.none'),
      });
    });
}

export function DraftLine({ unit, place, action, balanceAtEnd, ...props }) {
  const f = useFormat();
  const { before, openingBalance, fee } = unit;
  const hasBalance = !before && Boolean(openingBalance);
  const side = openingBalance < 0 ? 'debt' : 'credit';
  const facts = f.facts(
    ...(before ? [] : [...weightsOf(f, unit), f.code(unit.phone)]),
    fee !== undefined && f.t('unitList.feeOf', { amount: f.amount(fee) }),
    hasBalance &&
      !balanceAtEnd &&
      f.t(`unitList.opening.${side}`, { amount: f.amount(openingBalance) }),
    monthsOwed(f, unit),
  );
  const caption = [...(before ? changesText(f, unit) : []), facts].filter(Boolean).join('\n');
  const balance = hasBalance && balanceAtEnd && (
    <Text variant="label" align="end" tone={openingBalance < 0 ? 'red' : 'blue'}>
      {f.balance(openingBalance)}
    </Text>
  );
  return (
    <CardSlice {...place} action={action}>
      <UnitLine unit={unit} caption={caption} end={balance} {...props} />
    </CardSlice>
  );
}

export function totalsText(f, units) {
  const totals = unitListTotals(units);
  const opening = (side) =>
    totals[side] > 0 && f.t(`unitList.total.${side}`, { amount: f.money(totals[side]) });
  return f.facts(
    f.t('units.count', totals),
    ...weightsOf(f, totals),
    opening('debt'),
    opening('credit'),
  );
}

export const DraftTotals = ({ units }) => (
  <Notice icon="sigma">{totalsText(useFormat(), units)}</Notice>
);
