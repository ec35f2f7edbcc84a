import { memo, useMemo, useState } from 'react';
import { useViewer } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { Caption, Filters, List, NoMatches } from '../../../shared/ui';
import { ArrearsByAge } from './ArrearsByAge';
import { useUnitFilter } from './hooks';
import { UnitCard } from './UnitCard';

const byAmount = (a, b) => a.balance - b.balance;
const ORDERS = {
  amount: byAmount,
  age: (a, b) => (a.since > b.since) - (a.since < b.since) || byAmount(a, b),
};

/** `Chase` is drawn with the arrears, as the next thing to do about them. */
export const UnitList = memo(function UnitList({
  units,
  filter,
  search,
  onFilter,
  onClear,
  Chase,
}) {
  const { t, number } = useFormat();
  const viewer = useViewer();
  const { shown, counts } = useUnitFilter(units, filter, search);
  const [age, setAge] = useState(null);
  const [order, setOrder] = useState('amount');
  const inArrears =
    viewer.can('readBooks') && ['behind', 'owing'].includes(filter) && shown.length > 0;
  const items = useMemo(
    () =>
      inArrears
        ? shown.filter((unit) => age === null || unit.ages[age] > 0).sort(ORDERS[order])
        : shown,
    [inArrears, shown, age, order],
  );

  const options = counts.map(([value, count]) => ({
    value,
    title: `${t([`units.filter.${value}`, `units.status.${value}`])} ${number(count)}`,
  }));
  const header = (
    <>
      <Filters options={options} value={filter} onChange={onFilter} />
      {['owing', 'behind', 'partial'].includes(filter) && (
        <Caption>{t('units.arrearsHint')}</Caption>
      )}
      {inArrears && (
        <ArrearsByAge units={shown} age={age} onAge={setAge} order={order} onOrder={setOrder} />
      )}
      {inArrears && <Chase />}
    </>
  );
  return (
    <List
      gap="sm"
      header={header}
      items={items}
      empty={<NoMatches onClear={inArrears ? () => setAge(null) : onClear} />}
      renderItem={(unit) => <UnitCard unit={unit} opens={viewer.opens(unit.id)} />}
    />
  );
});
