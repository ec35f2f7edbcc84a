import { confirmationSchema, reasonSchema, refundSchema, waiverSchema } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { useFormat } from '../../../shared/i18n';
import { retryEntry } from '../../../shared/outbox';
import { useToday } from '../../../shared/session/today';
import {
  AmountField,
  Bound,
  DayField,
  FormSheet,
  TextField,
  useLedgerForm,
} from '../../../shared/ui';

const SCHEMAS = {
  confirm: confirmationSchema.required(),
  refund: refundSchema,
  reject: reasonSchema,
  void: reasonSchema,
  waiver: waiverSchema,
};

export const canAmend = ({ kind, body }) => kind in SCHEMAS && Object.keys(body).length > 0;

/** Corrects a refused entry that was typed in a sheet, and so has no screen to go back to. */
export function AmendSheet({ entry, title, cause, onClose }) {
  const { t } = useFormat();
  const today = useToday();
  const form = useLedgerForm(SCHEMAS[entry.kind], entry.body);
  const fields = [
    { name: 'amount', as: AmountField, label: t('common.amount'), size: 'large' },
    { name: 'reason', as: TextField, label: t('common.reason') },
    { name: 'date', as: DayField, label: t('common.date'), max: today },
  ];
  const resend = (body) =>
    retryEntry({ ...entry, body, about: { ...entry.about, ...pick(body, ['amount']) } });
  return (
    <FormSheet title={title} form={form} onSave={resend} onClose={onClose}>
      {cause}
      {fields.map(
        (field) => field.name in entry.body && <Bound key={field.name} form={form} {...field} />,
      )}
    </FormSheet>
  );
}
