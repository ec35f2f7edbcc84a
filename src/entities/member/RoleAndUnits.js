import { ROLES, searchFor } from '@sullam/ledger';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useFormat } from '../../shared/i18n';
import { useToday } from '../../shared/session/today';
import {
  Bound,
  Card,
  CardSlice,
  Choices,
  DayField,
  Labelled,
  List,
  SearchBox,
  Tick,
} from '../../shared/ui';
import { UnitLine } from '../unit/parts';

const SEARCH_FROM = 12;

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

function UnitChecklist({ units, value, onChange, error, above }) {
  const { t } = useFormat();
  const [search, setSearch] = useState('');
  // Those chosen at the start come first, and stay put while the ticks change.
  const [first] = useState(value);
  const matches = searchFor(search);
  const listed = [
    ...units.filter(({ id }) => first.includes(id)),
    ...units.filter(({ id, archived }) => !first.includes(id) && !archived),
  ];
  const header = (
    <>
      {above}
      <Labelled label={t('units.title')} error={error}>
        {units.length > SEARCH_FROM && (
          <SearchBox label={t('common.search')} value={search} onChange={setSearch} />
        )}
      </Labelled>
    </>
  );
  const line = (unit, place) => (
    <CardSlice {...place}>
      <UnitLine
        unit={unit}
        role="checkbox"
        aria-checked={value.includes(unit.id)}
        end={<Tick checked={value.includes(unit.id)} />}
        onPress={() => onChange(xor(value, [unit.id]))}
      />
    </CardSlice>
  );
  return (
    <List
      still
      header={header}
      items={listed.filter((unit) => matches(unit.label, unit.ownerName))}
      renderItem={line}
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
  return <Bound form={form} name="unitIds" as={UnitChecklist} units={units} above={above} />;
}
