import { inviteSchema, roleCan } from '@sullam/ledger';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useBuilding } from '../../../entities/building/hooks';
import { MoveInField, RoleAndUnits } from '../../../entities/member/RoleAndUnits';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Bound, Button, Footer, Page, useLedgerForm } from '../../../shared/ui';
import { createInvite } from './api';
import { InviteCard } from './InviteCard';

export function InviteForm({ units, unitId }) {
  const { t } = useFormat();
  const building = useBuilding();
  const today = useToday();
  const form = useLedgerForm(inviteSchema, () => ({
    id: newId(),
    role: 'owner',
    unitIds: unitId ? [unitId] : [],
    movedInOn: today,
  }));
  const role = useWatch({ control: form.control, name: 'role' });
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
        {roleCan(role, 'holdUnits') && !roleCan(role, 'seeHistory') && (
          <Bound form={form} name="movedInOn" as={MoveInField} />
        )}
      </RoleAndUnits>
      <Footer>
        <Button
          writes
          title={t('invites.create')}
          onPress={form.submit(async (values) => setInvite(await createInvite(building, values)))}
        />
      </Footer>
    </>
  );
}
