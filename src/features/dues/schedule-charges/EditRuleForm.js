import { ruleChangeSchema } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { usePaths } from '../../../entities/building/hooks';
import { useEditForm } from '../../../entities/change/hooks';
import { useFormat } from '../../../shared/i18n';
import { Bound, Notice, confirm } from '../../../shared/ui';
import { changeRule } from './api';
import { EndDateField } from './EndDateField';
import { NamedSplitForm } from './NamedSplitForm';

const TERMS = [
  'name',
  'total',
  'endDate',
  'splitMode',
  'unitIds',
  'customAmounts',
  'groupId',
  'ownersPay',
];

const sharing = ({ plan, groupId = null }) => ({
  splitMode: plan.splitMode,
  unitIds: plan.unitIds ?? null,
  customAmounts: plan.customAmounts ?? null,
  ownersPay: plan.ownersPay,
  groupId,
  // Naming the units would end following the group.
  ...(groupId && { unitIds: undefined }),
});

/** The future terms of a saved rule. */
export function EditRuleForm({ rule, units, entry }) {
  const { t, day } = useFormat();
  const paths = usePaths();
  const form = useEditForm(ruleChangeSchema, pick(rule, TERMS), entry);
  const agreesToStop = () =>
    confirm({
      title: t('recurring.stopsForGood'),
      message: `${t('recurring.endsBeforeNext', { day: day(rule.nextDate) })} ${t('recurring.stopMessage')}`,
      action: t('recurring.move.stop'),
      danger: true,
    });
  async function send(edit, entryId) {
    const stops = edit.endDate && edit.endDate < rule.nextDate;
    return (!stops || (await agreesToStop())) && changeRule(paths, rule, edit, entryId);
  }
  return (
    <NamedSplitForm
      form={form}
      units={units}
      start={{ ...rule, ...entry?.body }}
      example={t('recurring.example')}
      saveWith={(split) => form.saveEdit(send, split.touched && sharing(split))}
    >
      <Bound form={form} name="endDate" as={EndDateField} min={rule.startDate} />
      <Notice>{t('recurring.futureOnly')}</Notice>
    </NamedSplitForm>
  );
}
