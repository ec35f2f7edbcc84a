import { FREQUENCIES, addMonths, datesDue, dueDateIn, periodOf, ruleSchema } from '@sullam/ledger';
import { useWatch } from 'react-hook-form';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { DueDayField } from '../../../entities/unit/day-fields';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Bound, Choices, Columns, Notice, useFinish, useLedgerForm } from '../../../shared/ui';
import { createRule } from './api';
import { dueDayFrom } from './due-day';
import { EndDateField } from './EndDateField';
import { NamedSplitForm } from './NamedSplitForm';

/** A new rule. `start` is an unsent one that is being edited. */
export function RuleForm({ units, start = {} }) {
  const f = useFormat();
  const { t } = f;
  const paths = usePaths();
  const finish = useFinish();
  const today = useToday();
  const building = useBuilding();
  const { dueDay, billedRuns } = building;
  const form = useLedgerForm(ruleSchema, () => {
    const { id = newId(), name = '', total = null, frequency = 'monthly', endDate = null } = start;
    return {
      id,
      name,
      total,
      frequency,
      endDate,
      splitMode: 'equal',
      startDate: start.startDate ?? dueDateIn(addMonths(today, 1), dueDay),
    };
  });
  const rule = useWatch({ control: form.control });
  const past = datesDue(rule, rule.startDate, today).due;
  const frequencies = FREQUENCIES.map((value) => ({
    value,
    title: t(`recurring.frequency.${value}`),
  }));
  const saveWith = ({ request, groupId }) =>
    form.submit(async (values) => {
      const terms = { ...request, groupId, dueDay: dueDayFrom(values.startDate, building) };
      await createRule(paths, { ...values, ...terms });
      finish();
    });
  return (
    <NamedSplitForm
      form={form}
      units={units}
      start={start}
      example={t('recurring.example')}
      saveWith={saveWith}
    >
      <Bound
        form={form}
        name="frequency"
        as={Choices}
        label={t('recurring.howOften')}
        options={frequencies}
      />
      <Columns>
        <Bound form={form} name="startDate" as={DueDayField} label={t('recurring.starts')} />
        <Bound form={form} name="endDate" as={EndDateField} min={rule.startDate} />
      </Columns>
      {past.length > 0 && (
        <Notice tone="orange">
          {t('recurring.backCharges', {
            months: f.months(past.map(periodOf)),
            amount: f.money(rule.total || 0),
          })}
        </Notice>
      )}
      {rule.frequency === 'monthly' && billedRuns.length > 0 && (
        <Notice>{t('recurring.onTop')}</Notice>
      )}
    </NamedSplitForm>
  );
}
