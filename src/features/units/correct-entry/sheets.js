import { useNavigation } from '@react-navigation/native';
import {
  accountOf,
  accountsOf,
  isInstalment,
  netOf,
  refundSchema,
  waiverSchema,
} from '@sullam/ledger';
import { useWatch } from 'react-hook-form';
import { usePaths } from '../../../entities/building/hooks';
import { CashAccountField } from '../../../entities/cash/CashAccountField';
import { useOverdraftCheck, useUsualAccounts } from '../../../entities/cash/hooks';
import { useVoid } from '../../../entities/correction/hooks';
import { entryTitle } from '../../../entities/entry/wording';
import { CashDayField } from '../../../entities/unit/day-fields';
import { PayerField } from '../../../entities/unit/PayerField';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import {
  AmountField,
  Bound,
  Fact,
  FormSheet,
  MenuSheet,
  RowsCard,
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

/** What is open of a charge, once the payments that wait to sync have landed. */
const openPartOf = (unit, { id }, today) =>
  accountOf(unit, unit.ownerId, today).open?.find(({ chargeId }) => chargeId === id);

function WaiveSheet({ entry, unit, onClose }) {
  const f = useFormat();
  const { t } = f;
  const today = useToday();
  const left = unit.open && (openPartOf(unit, entry, today)?.left ?? 0);
  const paths = usePaths();
  const form = useLedgerForm(waiverSchema, () => ({
    id: newId(),
    amount: left || null,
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
      <RowsCard>
        <Fact name={entryTitle(f, entry)}>{f.money(entry.amount)}</Fact>
        {left < entry.amount && <Fact name={t('notebook.state.owed')}>{f.money(left)}</Fact>}
      </RowsCard>
      <AmountAndReason form={form} most={netOf(entry)} />
    </FormSheet>
  );
}

/** The credit is that of `householdId`, or else of the first household that has any. */
export function RefundSheet({ unit, householdId, onClose }) {
  const { t } = useFormat();
  const mayTake = useOverdraftCheck({ evenIfShort: true });
  const { settleOn } = useUsualAccounts();
  const paths = usePaths();
  const today = useToday();
  const accounts = accountsOf(unit, today).filter(({ balance }) => balance > 0);
  const creditOf = (id) => accounts.find((one) => one.householdId === id) ?? accounts[0];
  const form = useLedgerForm(refundSchema, () => ({
    id: newId(),
    unitId: unit.id,
    householdId: creditOf(householdId)?.householdId,
    amount: creditOf(householdId)?.balance ?? null,
    date: today,
    reason: '',
  }));
  const receiver = creditOf(useWatch({ control: form.control, name: 'householdId' }));

  async function save(refund) {
    const cashAccountId = settleOn('refund', refund.cashAccountId);
    if (!(await mayTake(cashAccountId, refund.amount))) return false;
    return refundCredit(paths, { ...refund, cashAccountId }, unit);
  }

  return (
    <FormSheet writes title={t('corrections.refund')} form={form} onSave={save} onClose={onClose}>
      <Bound
        form={form}
        name="householdId"
        as={PayerField}
        label={t('corrections.refundTo')}
        accounts={accounts}
        onChange={(id) => form.setValue('amount', creditOf(id).balance)}
      />
      <AmountAndReason form={form} most={receiver?.balance ?? 0} />
      <Bound form={form} name="cashAccountId" as={CashAccountField} use="refund" />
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
  const today = useToday();
  const open = openPartOf(unit, entry, today);
  // Money put to any other charge before it is due would count as credit, and hide older arrears.
  const isCollectable = open && (open.dueDate <= today || isInstalment(open));
  const actions = [
    isCollectable && {
      icon: 'cash-plus',
      tone: 'green',
      writes: true,
      title: f.t('payments.collectThis'),
      caption: f.t('payments.collectThisHint'),
      onPress: () =>
        navigate('RecordPayment', {
          unitId: unit.id,
          householdId: open.tenantId ?? unit.ownerId,
          chargeId: id,
          amount: open.left,
        }),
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
      onPress: () => voidIt(type, path, { label: unit.label, amount }, { amount }),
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
