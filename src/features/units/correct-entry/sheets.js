import { useNavigation } from '@react-navigation/native';
import { netOf, refundSchema, waiverSchema } from '@sullam/ledger';
import { usePaths } from '../../../entities/building/hooks';
import { useVoid } from '../../../entities/correction/hooks';
import { entryTitle } from '../../../entities/entry/wording';
import { CashDayField } from '../../../entities/unit/day-fields';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import {
  AmountField,
  Bound,
  FormSheet,
  MenuSheet,
  TextField,
  useLedgerForm,
} from '../../../shared/ui';
import { refundCredit, waiveCharge } from './api';

function AmountAndReason({ form, most }) {
  const { t, money } = useFormat();
  return (
    <>
      <Bound
        form={form}
        name="amount"
        as={AmountField}
        size="large"
        label={t('common.amount')}
        hint={t('corrections.atMost', { amount: money(most) })}
      />
      <Bound form={form} name="reason" as={TextField} label={t('common.reason')} />
    </>
  );
}

function WaiveSheet({ entry, unit, onClose }) {
  const { t } = useFormat();
  const paths = usePaths();
  const form = useLedgerForm(waiverSchema, () => ({
    id: newId(),
    amount: netOf(entry),
    reason: '',
  }));
  return (
    <FormSheet
      writes
      title={t('corrections.waive')}
      form={form}
      onSave={(waiver) => waiveCharge(paths, entry, waiver, unit)}
      onClose={onClose}
    >
      <AmountAndReason form={form} most={netOf(entry)} />
    </FormSheet>
  );
}

export function RefundSheet({ unit, onClose }) {
  const { t } = useFormat();
  const paths = usePaths();
  const today = useToday();
  const form = useLedgerForm(refundSchema, () => ({
    id: newId(),
    unitId: unit.id,
    amount: unit.balance,
    date: today,
    reason: '',
  }));
  return (
    <FormSheet
      writes
      title={t('corrections.refund')}
      form={form}
      onSave={(refund) => refundCredit(paths, refund, unit)}
      onClose={onClose}
    >
      <AmountAndReason form={form} most={Math.max(0, unit.balance)} />
      <Bound form={form} name="date" as={CashDayField} />
    </FormSheet>
  );
}

/** What can be done about a charge, a waiver or a refund. `show` opens the next sheet. */
export function EntrySheet({ entry, unit, show, onClose }) {
  const f = useFormat();
  const paths = usePaths();
  const voidIt = useVoid();
  const { type, id, amount } = entry;
  const path = { charge: paths.charges, waiver: paths.waivers, refund: paths.refunds }[type](id);
  const { navigate } = useNavigation();
  const open = unit.open?.find(({ chargeId }) => chargeId === id);
  const actions = [
    open && {
      icon: 'cash-plus',
      tone: 'green',
      writes: true,
      title: f.t('payments.collectThis'),
      caption: f.t('payments.collectThisHint'),
      onPress: () =>
        navigate('RecordPayment', { unitId: unit.id, chargeId: id, amount: open.left }),
    },
    type === 'charge' &&
      netOf(entry) > 0 && {
        icon: 'hand-heart-outline',
        tone: 'purple',
        writes: true,
        title: f.t('corrections.waive'),
        caption: f.t('corrections.waiveHint'),
        onPress: () => show(WaiveSheet, { entry, unit }),
      },
    {
      icon: 'cancel',
      tone: 'red',
      writes: true,
      title: f.t(`corrections.void.${type}`),
      caption: f.t('corrections.voidHint'),
      onPress: () => voidIt(type, path, { label: unit.label, amount }),
    },
  ];
  return (
    <MenuSheet
      title={f.facts(entryTitle(f, entry), f.money(amount))}
      actions={actions}
      onClose={onClose}
    />
  );
}
