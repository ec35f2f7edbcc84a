import { inviteAllSchema, roleCan } from '@sullam/ledger';
import { useWatch } from 'react-hook-form';
import { useBuilding } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import {
  Bound,
  Button,
  Choices,
  Columns,
  FormSheet,
  Notice,
  Sheet,
  Text,
  confirm,
  toast,
  useLedgerForm,
} from '../../../shared/ui';
import { inviteEveryUnit, renewInvite, revokeInvite } from './api';
import { InviteCard } from './InviteCard';
import { StayField } from './StayField';

export function InviteSheet({ invite, onClose }) {
  const { t, error } = useFormat();
  const building = useBuilding();

  async function renew() {
    await renewInvite(building, invite);
    toast(t('invites.renewed'));
    onClose();
  }
  async function revoke() {
    if (
      await confirm({
        title: t('invites.revoke'),
        message: t('invites.revokeMessage'),
        action: t('invites.revoke'),
        danger: true,
      })
    )
      await revokeInvite(building, invite).then(onClose);
  }

  return (
    <Sheet title={t('invites.code')} onClose={onClose}>
      {invite.expired ? (
        <Notice tone="orange">{error({ code: 'invite_expired' })}</Notice>
      ) : (
        <InviteCard invite={invite} />
      )}
      <Columns least={130} gap="sm">
        <Button writes look="outline" title={t('invites.renew')} onPress={renew} />
        <Button look="danger" title={t('invites.revoke')} onPress={revoke} />
      </Columns>
    </Sheet>
  );
}

export function InviteAllSheet({ onClose }) {
  const { t } = useFormat();
  const building = useBuilding();
  const form = useLedgerForm(inviteAllSchema, { role: 'owner', movedInOn: null });
  const roles = ['owner', 'resident'].map((value) => ({
    value,
    title: t(`members.role.${value}`),
  }));

  async function invite(terms) {
    const { items } = await inviteEveryUnit(building, terms);
    toast(t('invites.made', { count: items.length }));
  }

  return (
    <FormSheet
      writes
      title={t('invites.everyone')}
      action={t('invites.createAll')}
      form={form}
      onSave={invite}
      onClose={onClose}
    >
      <Text tone="muted">{t('invites.everyoneMessage')}</Text>
      <Bound
        form={form}
        name="role"
        as={Choices}
        label={t('activity.field.role')}
        options={roles}
      />
      {!roleCan(useWatch({ control: form.control, name: 'role' }), 'seeHistory') && (
        <Bound form={form} name="movedInOn" as={StayField} startsTenancy />
      )}
    </FormSheet>
  );
}
