import { pick } from 'es-toolkit';
import { useFormat } from '../../../shared/i18n';
import { retryEntry } from '../../../shared/outbox';
import { conflictsOf, overruling } from '../../../shared/outbox/edits';
import { useEntryToEdit } from '../../../shared/outbox/hooks';
import { kindOf } from '../../../shared/outbox/kinds';
import { useToday } from '../../../shared/session/today';
import {
  AmountField,
  Bound,
  DayField,
  FormSheet,
  Notice,
  TextField,
  useLedgerForm,
} from '../../../shared/ui';

const TYPED = ['amount', 'reason', 'date'];

export const canAmend = (entry) =>
  Boolean(kindOf(entry).amendBy) && TYPED.some((name) => name in entry.body);

/** Edits an unsent entry that was typed in a sheet, and so has no screen to go back to. */
export function AmendSheet({ entry, title, cause, onClose }) {
  const { t } = useFormat();
  const today = useToday();
  useEntryToEdit(entry.id);
  const form = useLedgerForm(kindOf(entry).amendBy, entry.body);
  const fields = [
    { name: 'amount', as: AmountField, label: t('common.amount'), size: 'large' },
    { name: 'reason', as: TextField, label: t('common.reason') },
    { name: 'date', as: DayField, label: t('common.date'), max: today },
  ];
  // Its card has shown what the other person did.
  const conflicts = conflictsOf(entry);
  const resend = (typed) =>
    retryEntry(entry, {
      body: overruling({ ...entry.body, ...typed }, conflicts),
      about: { ...entry.about, ...pick(typed, ['amount']) },
    });
  return (
    <FormSheet title={title} form={form} onSave={resend} onClose={onClose}>
      {cause && <Notice tone="red">{cause}</Notice>}
      {fields.map(
        (field) => field.name in entry.body && <Bound key={field.name} form={form} {...field} />,
      )}
    </FormSheet>
  );
}
