import { inviteSchema } from '@sullam/ledger';
import { useState } from 'react';
import { useBuilding } from '../../../entities/building/hooks';
import { RoleAndUnits } from '../../../entities/member/RoleAndUnits';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Button, Footer, Page, useLedgerForm } from '../../../shared/ui';
import { createInvite } from './api';
import { HouseholdFields, useInviteHousehold } from './HouseholdFields';
import { InviteCard } from './InviteCard';

export function InviteForm({ units, start: { unitId, role = 'owner', householdId } }) {
  const { t } = useFormat();
  const building = useBuilding();
  const today = useToday();
  const form = useLedgerForm(inviteSchema, () => ({
    id: newId(),
    role,
    unitIds: unitId ? [unitId] : [],
    movedInOn: householdId ? null : today,
    picked: householdId,
  }));
  const choice = useInviteHousehold(form);
  const [invite, setInvite] = useState(null);

  if (invite)
    return (
      <Page still>
        <InviteCard invite={invite} />
      </Page>
    );
  return (
    <>
      <RoleAndUnits form={form} units={units}>
        <HouseholdFields form={form} units={units} choice={choice} />
      </RoleAndUnits>
      <Footer>
        <Button
          writes
          title={t('invites.create')}
          disabled={choice.isLoading}
          onPress={form.submit(async (values) =>
            setInvite(await createInvite(building, { ...values, ...choice.terms })),
          )}
        />
      </Footer>
    </>
  );
}
