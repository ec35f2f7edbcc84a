import { MONTH_NAME_SETS, monthNameSetOf } from '@sullam/ledger';
import { range } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { valueWords } from '../../../entities/change/wording';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Bound, Card, Choices, SelectField, SwitchLine } from '../../../shared/ui';

const MONTHS = range(1, 13);

/** The country's own names are saved as no choice, so that they follow a change of country. */
function MonthNamesField({ value, onChange, country }) {
  const f = useFormat();
  return (
    <Choices
      label={f.t('activity.field.monthNames')}
      options={MONTH_NAME_SETS.map((set) => ({
        value: set,
        title: valueWords(f, 'monthNames', set),
      }))}
      value={monthNameSetOf({ monthNames: value, country })}
      onChange={(set) => onChange(set === monthNameSetOf({ country }) ? null : set)}
    />
  );
}

export function CalendarCard({ form }) {
  const f = useFormat();
  const country = useWatch({ control: form.control, name: 'country' });
  return (
    <Card title={f.t('calendar.title')}>
      <Bound
        form={form}
        name="yearStart"
        as={SelectField}
        label={f.t('activity.field.yearStart')}
        hint={f.t('calendar.yearStartHint')}
        values={MONTHS}
        describe={(month) => ({ title: valueWords(f, 'yearStart', month) })}
      />
      <Bound form={form} name="monthNames" as={MonthNamesField} country={country} />
      <Bound
        form={form}
        name="showsHijri"
        as={SwitchLine}
        title={f.t('activity.field.showsHijri')}
        caption={f.t('calendar.hijriHint', { day: f.hijri(useToday()) })}
      />
    </Card>
  );
}
