import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Choices, DayField } from '../../../shared/ui';

/** A resident's move-in day, or null for "all along". `startsTenancy` if a day makes them a tenant. */
export function StayField({ startsTenancy, value, onChange, error }) {
  const { t } = useFormat();
  const today = useToday();
  const options = [
    { value: 'allAlong', title: t('members.allAlong') },
    { value: 'movedIn', title: t('invites.movedInOn') },
  ];
  const hint = t(startsTenancy ? 'invites.tenancyHint' : 'members.movedInHint');
  return (
    <>
      <Choices
        label={t('invites.sinceWhen')}
        options={options}
        hint={!value && t('invites.allAlongHint')}
        value={value ? 'movedIn' : 'allAlong'}
        onChange={(choice) => onChange(choice === 'movedIn' ? (value ?? today) : null)}
      />
      {value && (
        <DayField
          label={t('members.movedIn')}
          hint={hint}
          value={value}
          onChange={onChange}
          error={error}
        />
      )}
    </>
  );
}
