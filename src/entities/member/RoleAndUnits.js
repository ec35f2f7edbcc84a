import { ROLES, roleCan } from '@sullam/ledger';
import { useWatch } from 'react-hook-form';
import { useFormat } from '../../shared/i18n';
import { useToday } from '../../shared/session/today';
import { Bound, Card, Choices, DayField, Page } from '../../shared/ui';
import { UnitChecklist } from '../unit/UnitChecklist';

function RoleField(props) {
  const { t } = useFormat();
  const roles = [...ROLES].reverse().map((value) => ({ value, title: t(`members.role.${value}`) }));
  return (
    <Choices
      label={t('activity.field.role')}
      hint={t(`members.roleHint.${props.value}`)}
      options={roles}
      {...props}
    />
  );
}

export function MoveInField(props) {
  const { t } = useFormat();
  return (
    <DayField
      label={t('members.movedIn')}
      hint={t('members.movedInHint')}
      noneTitle={t('members.allAlong')}
      max={useToday()}
      {...props}
    />
  );
}

/** A form's `role` and `unitIds`. The children stand under the role. */
export function RoleAndUnits({ form, units, children }) {
  const above = (
    <Card>
      <Bound form={form} name="role" as={RoleField} />
      {children}
    </Card>
  );
  const role = useWatch({ control: form.control, name: 'role' });
  if (!roleCan(role, 'holdUnits')) return <Page still>{above}</Page>;
  return <Bound form={form} name="unitIds" as={UnitChecklist} units={units} above={above} />;
}
