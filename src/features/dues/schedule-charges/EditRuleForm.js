import { ruleChangeSchema } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { usePaths } from '../../../entities/building/hooks';
import { useEditForm } from '../../../entities/change/hooks';
import { useFormat } from '../../../shared/i18n';
import { Bound, Notice } from '../../../shared/ui';
import { changeRule } from './api';
import { EndDateField } from './EndDateField';
import { NamedSplitForm } from './NamedSplitForm';

const TERMS = ['name', 'total', 'endDate', 'splitMode', 'unitIds', 'customAmounts'];

const sharing = ({ splitMode, unitIds = null, customAmounts = null }) => ({
  splitMode,
  unitIds,
  customAmounts,
});

/** The future terms of a saved rule. */
export function EditRuleForm({ rule, units, entry }) {
  const { t } = useFormat();
  const paths = usePaths();
  const form = useEditForm(ruleChangeSchema, pick(rule, TERMS), entry);
  const send = (edit, entryId) => changeRule(paths, rule, edit, entryId);
  return (
    <NamedSplitForm
      form={form}
      units={units}
      start={{ ...rule, ...entry?.body }}
      example={t('recurring.example')}
      saveWith={({ touched, plan }) => form.saveEdit(send, touched && sharing(plan))}
    >
      <Bound form={form} name="endDate" as={EndDateField} min={rule.startDate} />
      <Notice>{t('recurring.futureOnly')}</Notice>
    </NamedSplitForm>
  );
}
