import { membershipSchema, roleCan } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useBuilding } from '../../../entities/building/hooks';
import { EditFooter } from '../../../entities/change/EditFooter';
import { useEditForm } from '../../../entities/change/hooks';
import { changeMember, removeMember } from '../../../entities/member/api';
import { useConfirmEnding } from '../../../entities/member/hooks';
import { MoveInField, RoleAndUnits } from '../../../entities/member/RoleAndUnits';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Bound, Button, useFinish } from '../../../shared/ui';

function MoveInFields({ units, value, onChange }) {
  const f = useFormat();
  const today = useToday();
  return units.map(({ id, label }) => (
    <MoveInField
      key={id}
      label={f.facts(f.t('members.movedIn'), f.unit(label))}
      value={id in value ? value[id] : today}
      onChange={(day) => onChange({ ...value, [id]: day })}
    />
  ));
}

export function MemberForm({ member, units }) {
  const { t, text } = useFormat();
  const building = useBuilding();
  const confirmEnding = useConfirmEnding();
  const finish = useFinish();
  const form = useEditForm(membershipSchema, pick(member, ['role', 'unitIds', 'moveIns']));
  const [role, unitIds] = useWatch({ control: form.control, name: ['role', 'unitIds'] });

  async function save(edit) {
    const question =
      member.id === building.membershipId
        ? {
            title: t('invites.stepDownTitle'),
            message: t('invites.stepDownMessage'),
            action: t('invites.stepDown'),
          }
        : {
            title: t('invites.demoteTitle', { name: text(member.displayName) }),
            message: t('invites.demoteMessage'),
            action: t('common.continue'),
          };
    const stepsDown = edit.role && roleCan(member.role, 'manageMembers');
    return (
      (!stepsDown || (await confirmEnding(member, question))) &&
      changeMember(building, member, edit)
    );
  }

  async function remove() {
    const question = {
      title: t('members.removeTitle', { name: text(member.displayName) }),
      message: t('members.removeMessage'),
      action: t('members.remove'),
    };
    if (await confirmEnding(member, question)) await removeMember(building, member).then(finish);
  }

  return (
    <>
      <RoleAndUnits form={form} units={units}>
        {roleCan(role, 'holdUnits') && !roleCan(role, 'seeHistory') && (
          <Bound
            form={form}
            name="moveIns"
            as={MoveInFields}
            units={units.filter(({ id }) => unitIds.includes(id))}
          />
        )}
      </RoleAndUnits>
      <EditFooter form={form} writes={false} onPress={form.saveEdit(save)}>
        <Button look="danger" title={t('members.remove')} onPress={remove} />
      </EditFooter>
    </>
  );
}
