import { FREQUENCIES, addMonths, datesDue, dueDateIn, periodOf, ruleSchema } from '@sullam/ledger';
import { useWatch } from 'react-hook-form';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { DueDayField } from '../../../entities/unit/day-fields';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Bound, Choices, Columns, DayField, Notice, useLedgerForm } from '../../../shared/ui';
import { changeRule, createRule } from './api';
import { NamedSplitForm } from './NamedSplitForm';

/** A new rule, or with `isSaved`, the future terms of the one in `start`. */
export function RuleForm({ units, start = {}, isSaved, entryId }) {
  const f = useFormat();
  const { t } = f;
  const paths = usePaths();
  const today = useToday();
  const { dueDay, billedRuns } = useBuilding();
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
  const past = isSaved ? [] : datesDue(rule, rule.startDate, today).due;
  const frequencies = FREQUENCIES.map((value) => ({
    value,
    title: t(`recurring.frequency.${value}`),
  }));
  return (
    <NamedSplitForm
      form={form}
      units={units}
      start={start}
      example={t('recurring.example')}
      onSave={(terms) => (isSaved ? changeRule : createRule)(paths, terms, entryId)}
    >
      {!isSaved && (
        <Bound
          form={form}
          name="frequency"
          as={Choices}
          label={t('recurring.howOften')}
          options={frequencies}
        />
      )}
      <Columns>
        {!isSaved && (
          <Bound form={form} name="startDate" as={DueDayField} label={t('recurring.starts')} />
        )}
        <Bound
          form={form}
          name="endDate"
          as={DayField}
          label={t('activity.field.endDate')}
          min={rule.startDate}
          noneTitle={t('recurring.noEnd')}
        />
      </Columns>
      {isSaved && <Notice>{t('recurring.futureOnly')}</Notice>}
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
