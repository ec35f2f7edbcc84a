import { useViewer } from '../../../entities/building/hooks';
import { useWaitingPayments } from '../../../entities/payment/hooks';
import { useUnits } from '../../../entities/unit/hooks';
import { useFormat } from '../../../shared/i18n';
import { Filters, List, NoMatches } from '../../../shared/ui';
import { useUnitFilter } from './hooks';
import { UnitCard } from './UnitCard';

export function UnitList({ units, filter, search, onFilter, onClear }) {
  const { t, number } = useFormat();
  const viewer = useViewer();
  const waiting = useWaitingPayments(useUnits()).byUnit;
  const { shown, counts } = useUnitFilter(units, filter, search);
  const options = counts.map(([value, count]) => ({
    value,
    title: `${t([`units.filter.${value}`, `units.status.${value}`])} ${number(count)}`,
  }));
  return (
    <List
      gap="sm"
      header={<Filters options={options} value={filter} onChange={onFilter} />}
      items={shown}
      empty={<NoMatches onClear={onClear} />}
      renderItem={(unit) => (
        <UnitCard unit={unit} waiting={waiting[unit.id]} opens={viewer.opens(unit.id)} />
      )}
    />
  );
}
