import { membershipChangeSchema, roleCan } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useBuilding } from '../../../entities/building/hooks';
import { EditFooter } from '../../../entities/change/EditFooter';
import { useEditForm } from '../../../entities/change/hooks';
import { changeMember, removeMember } from '../../../entities/member/api';
import { MoveInField, RoleAndUnits } from '../../../entities/member/RoleAndUnits';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Bound, Button, confirm, useFinish } from '../../../shared/ui';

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
  const finish = useFinish();
  const form = useEditForm(membershipChangeSchema, pick(member, ['role', 'unitIds', 'moveIns']));
  const [role, unitIds] = useWatch({ control: form.control, name: ['role', 'unitIds'] });

  async function remove() {
    const question = {
      title: t('members.removeTitle', { name: text(member.displayName) }),
      message: t('members.removeMessage'),
      action: t('members.remove'),
      danger: true,
    };
    if (await confirm(question)) await removeMember(building, member).then(finish);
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
      <EditFooter
        form={form}
        writes={false}
        onPress={form.saveEdit((edit) => changeMember(building, member, edit))}
      >
        <Button look="danger" title={t('members.remove')} onPress={remove} />
      </EditFooter>
    </>
  );
}
