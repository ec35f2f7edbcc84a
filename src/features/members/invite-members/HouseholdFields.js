import { isOnSideOf, isTenancy, losesUnit, roleCan } from '@sullam/ledger';
import { useWatch } from 'react-hook-form';
import { ChangeOfHandsNotes } from '../../../entities/household/ChangeOfHandsNotes';
import { useHouseholds } from '../../../entities/household/hooks';
import { nameOf, placeWords } from '../../../entities/household/wording';
import { useMembers } from '../../../entities/member/hooks';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Bound, Choices, DayField, Notice } from '../../../shared/ui';
import { StayField } from './StayField';

const REPLACES = 'replaces';
const WHOEVER_IS_THERE = 'there';

/** The households that an invite for one unit can be for, the usual one first. */
function optionsFor(f, { role, households, residents }) {
  const side = households.filter((one) => one.state !== 'former' && isOnSideOf(one, role));
  const present = side.find(({ state }) => state === 'present');
  const named = (one) => ({ value: one.id, title: f.facts(f.text(one.name), placeWords(f, one)) });
  const coming = side.filter(({ state }) => state === 'coming').map(named);
  if (present && !isTenancy(present))
    return [{ ...named(present), value: WHOEVER_IS_THERE }, ...coming];
  if (!present && residents.length === 0) return coming;
  const name = present ? nameOf(f, present) : f.text(residents[0].displayName);
  return [
    { value: present?.id ?? WHOEVER_IS_THERE, title: f.t('invites.sameHousehold', { name }) },
    ...(coming.length > 0 ? coming : [{ value: REPLACES, title: f.t('invites.replaces') }]),
  ];
}

/** Which household the form's invite lets someone into, and the `terms` that tell the server so. */
export function useInviteHousehold(form) {
  const f = useFormat();
  const [role, unitIds, picked] = useWatch({
    control: form.control,
    name: ['role', 'unitIds', 'picked'],
  });
  const isForUnits = roleCan(role, 'sendMoney');
  const isResident = isForUnits && !roleCan(role, 'seeHistory');
  const { data: households, isLoading } = useHouseholds(
    isForUnits && unitIds.length === 1 ? unitIds[0] : null,
  );
  const residents = (useMembers().data ?? []).filter((member) =>
    unitIds.some((unitId) => losesUnit(member, { unitId, role: 'tenant' })),
  );
  const options = households ? optionsFor(f, { role, households, residents }) : [];
  const value = (options.find((option) => option.value === picked) ?? options[0])?.value;
  const named = households?.find(({ id }) => id === value);
  const isComing = named?.state === 'coming';
  return {
    isLoading,
    households,
    options,
    value,
    asksSince: isResident && !isComing,
    hasResidents: isResident && residents.length > 0,
    terms: {
      householdId: named?.id,
      replaces: value === REPLACES,
      seen: { version: households?.findLast(isTenancy)?.id ?? null },
      ...(isComing && { movedInOn: null }),
    },
  };
}

function Replacing({ unit, households, value, ...field }) {
  const { t } = useFormat();
  const today = useToday();
  const day = value ?? today;
  return (
    <>
      <DayField
        label={t('members.movedIn')}
        min={households.findLast(isTenancy)?.firstDay}
        value={day}
        {...field}
      />
      <ChangeOfHandsNotes unit={unit} households={households} role="tenant" day={day} />
    </>
  );
}

export function HouseholdFields({ form, units, choice }) {
  const { t } = useFormat();
  const { households, options, value, asksSince, hasResidents, terms } = choice;
  const unit = units.find(({ id }) => id === households?.[0].unitId);
  return (
    <>
      {(options.length > 1 || terms.householdId) && (
        <Choices
          label={t('invites.whose')}
          options={options}
          value={value}
          onChange={(picked) => form.setValue('picked', picked)}
        />
      )}
      {hasResidents && options.length === 0 && <Notice>{t('invites.joinsResidents')}</Notice>}
      {terms.replaces ? (
        <Bound form={form} name="movedInOn" as={Replacing} unit={unit} households={households} />
      ) : (
        asksSince && (
          <Bound
            form={form}
            name="movedInOn"
            as={StayField}
            startsTenancy={!hasResidents && !terms.householdId}
          />
        )
      )}
    </>
  );
}
