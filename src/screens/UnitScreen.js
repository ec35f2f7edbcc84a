import { useViewer } from '../entities/building/hooks';
import { useUnit } from '../entities/unit/hooks';
import { UnitMembers } from '../features/members/manage-members/UnitMembers';
import { RemindSheet } from '../features/members/send-reminders/RemindSheets';
import { ChargeSheet } from '../features/units/add-charge/ChargeSheet';
import { UnitPeople } from '../features/units/change-hands/UnitPeople';
import { EntrySheet, RefundSheet } from '../features/units/correct-entry/sheets';
import { StatementSheet } from '../features/units/print-statement/StatementSheet';
import { LinkSheet } from '../features/units/share-link/LinkSheet';
import { StandingCard } from '../features/units/show-ledger/StandingCard';
import { UnitLedger } from '../features/units/show-ledger/UnitLedger';
import { useFormat } from '../shared/i18n';
import { Button, Footer, Loaded, Pill, PillRow, Screen, useSheet } from '../shared/ui';

export function UnitScreen({ navigation, route }) {
  const { t, unit: nameOf } = useFormat();
  const { unitId } = route.params;
  const { can } = useViewer();
  const query = useUnit(unitId);
  const unit = query.data;
  const [sheet, show] = useSheet();
  const edit = can('keepBooks') && {
    icon: 'pencil-outline',
    label: t('units.edit'),
    writes: true,
    onPress: () => navigation.navigate('EditUnit', { unitId }),
  };
  const openPeople = () => navigation.navigate('Households', { unitId });
  // One household's credit does not pay another's debt.
  const balances = [unit, ...(unit?.tenants ?? [])].map((one) => one?.balance);
  return (
    <Screen title={unit ? nameOf(unit.label) : t('units.unit')} actions={[edit]}>
      <Loaded query={query}>
        {() => (
          <>
            <UnitLedger
              unitId={unitId}
              onCorrect={can('keepBooks') && ((entry) => show(EntrySheet, { entry, unit, show }))}
            >
              <StandingCard unit={unit} />
              <PillRow>
                <Pill
                  icon="file-document-outline"
                  title={t('ledger.statement')}
                  onPress={() => show(StatementSheet, { unit })}
                />
                {can('keepBooks') && balances.some((balance) => balance < 0) && (
                  <Pill
                    icon="bell-ring-outline"
                    title={t('reminders.remind')}
                    onPress={() => show(RemindSheet, { unitId })}
                  />
                )}
                {can('keepBooks') && balances.some((balance) => balance > 0) && (
                  <Pill
                    writes
                    icon="cash-refund"
                    title={t('corrections.refund')}
                    onPress={() => show(RefundSheet, { unit })}
                  />
                )}
                {can('keepBooks') && !unit.archived && (
                  <Pill
                    writes
                    icon="plus"
                    title={t('dues.addCharge')}
                    onPress={() => show(ChargeSheet, { unit })}
                  />
                )}
                {can('manageMembers') && (
                  <Pill
                    writes
                    icon="account-plus-outline"
                    title={t('invites.invite')}
                    onPress={() => navigation.navigate('Invite', { unitId })}
                  />
                )}
                {can('readBooks') && !unit.tenants && (
                  <Pill
                    icon="key-outline"
                    title={t('units.households.title')}
                    onPress={openPeople}
                  />
                )}
                {can('manageMembers') && (
                  <Pill
                    icon="link-variant"
                    title={t('sending.link.title')}
                    onPress={() => show(LinkSheet, { unit })}
                  />
                )}
              </PillRow>
              {can('readBooks') && unit.tenants && <UnitPeople unit={unit} onOpen={openPeople} />}
              {can('manageMembers') && <UnitMembers unitId={unitId} />}
            </UnitLedger>
            {(can('takeMoney') || can('sendMoney')) && (
              <Footer>
                <Button
                  writes
                  icon="cash-plus"
                  title={t(can('takeMoney') ? 'payments.record' : 'payments.iHavePaid')}
                  onPress={() => navigation.navigate('RecordPayment', { unitId })}
                />
              </Footer>
            )}
          </>
        )}
      </Loaded>
      {sheet}
    </Screen>
  );
}
