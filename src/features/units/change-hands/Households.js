import { isTenancy } from '@sullam/ledger';
import { partition, sortBy } from 'es-toolkit';
import { useViewer } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { Button, Columns, Line, RowsCard, useSheet } from '../../../shared/ui';
import { HouseholdLine } from './HouseholdLine';
import { HouseholdMenu } from './HouseholdMenu';
import { ChangeOfHandsSheet } from './sheets';

/** Who has the unit, who is coming, and who had it. */
export function Households({ unit, households, onRefund }) {
  const { t } = useFormat();
  const manages = useViewer().can('manageMembers');
  const [sheet, show] = useSheet();
  const [former, current] = partition(households, ({ state }) => state === 'former');
  const isLet = current.some(isTenancy);

  const line = (household) => (
    <HouseholdLine
      key={household.id}
      household={household}
      onPress={
        manages
          ? () => show(HouseholdMenu, { unit, households, household, show, onRefund })
          : undefined
      }
    />
  );
  const change = (role, title) => (
    <Button
      writes
      look="tinted"
      title={title}
      onPress={() => show(ChangeOfHandsSheet, { title, role, unit, households })}
    />
  );
  return (
    <>
      <RowsCard>
        {sortBy(current, ['role']).map(line)}
        {!isLet && (
          <Line
            icon="account-outline"
            tone="grey"
            title={t('units.households.noTenant')}
            caption={t('units.households.noTenantHint')}
          />
        )}
      </RowsCard>
      {manages && (
        <Columns least={130} gap="sm">
          {change(
            'tenant',
            t(isLet ? 'units.households.changeTenant' : 'units.households.addTenant'),
          )}
          {change('owner', t('units.households.changeOwner'))}
        </Columns>
      )}
      {former.length > 0 && (
        <RowsCard title={t('units.households.history')}>
          {sortBy(former, ['lastDay']).reverse().map(line)}
        </RowsCard>
      )}
      {sheet}
    </>
  );
}
