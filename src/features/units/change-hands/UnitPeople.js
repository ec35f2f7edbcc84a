import { useFormat } from '../../../shared/i18n';
import { Button, RowsCard } from '../../../shared/ui';
import { HouseholdLine } from './HouseholdLine';

/** A let unit's owner and its tenants who are there or not yet settled. It needs no signal. */
export function UnitPeople({ unit, onOpen }) {
  const { t } = useFormat();
  const people = [
    {
      householdId: unit.ownerId,
      role: 'owner',
      state: 'present',
      name: unit.ownerName,
      phone: unit.phone,
    },
    ...unit.tenants.map((tenant) => ({ ...tenant, role: 'tenant' })).reverse(),
  ];
  return (
    <RowsCard
      title={t('units.households.title')}
      aside={<Button look="plain" title={t('common.open')} onPress={onOpen} />}
    >
      {people.map((one) => (
        <HouseholdLine key={one.householdId} household={one} onPress={onOpen} />
      ))}
    </RowsCard>
  );
}
