import { cashTransferSchema, isPerson } from '@sullam/ledger';
import { useWatch } from 'react-hook-form';
import { usePaths } from '../../../entities/building/hooks';
import { moveMoney } from '../../../entities/cash/api';
import { accountOptions } from '../../../entities/cash/CashAccountField';
import {
  expectedIn,
  useCashAccounts,
  useOverdraftCheck,
  useUsualAccounts,
} from '../../../entities/cash/hooks';
import { accountTitle, personWords } from '../../../entities/cash/wording';
import { CashDayField } from '../../../entities/unit/day-fields';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import {
  AmountField,
  Bound,
  Choices,
  Columns,
  FormSheet,
  TextField,
  useLedgerForm,
} from '../../../shared/ui';
import { settlingTitle } from './cards';
import { balanceWords } from './wording';

/** Moves money. Opened `about` a person who holds some or is owed, it is filled in to settle with them. */
export function TransferSheet({ about, onClose }) {
  const f = useFormat();
  const { t } = f;
  const paths = usePaths();
  const today = useToday();
  const mayTake = useOverdraftCheck();
  const boxId = useUsualAccounts().usualFor('cash');
  const all = useCashAccounts();
  const offered = all.filter(({ id, archived }) => !archived || id === about?.id);
  const accountOf = (id) => all.find((one) => one.id === id);
  const settling = about && settlingTitle(f, about);
  const isRepaying = settling && expectedIn(about) < 0;
  const open = settling ? Math.abs(expectedIn(about)) : null;

  const form = useLedgerForm(cashTransferSchema, () => {
    const ownId = about?.id ?? boxId;
    const other = offered.find((one) => one.id !== ownId && !isPerson(one));
    const otherId = ownId === boxId ? (other?.id ?? null) : boxId;
    const [fromId, toId] = isRepaying ? [otherId, ownId] : [ownId, otherId];
    return { id: newId(), fromId, toId, amount: open, fee: null, date: today, note: null };
  });
  const chosen = useWatch({ control: form.control });

  async function save(transfer) {
    const { fromId, toId, amount, fee } = transfer;
    if (!(await mayTake(fromId, amount + fee))) return false;
    const [from, to] = [fromId, toId].map((id) => accountTitle(f, accountOf(id)));
    const settles = amount <= open ? about.id : null;
    return moveMoney(paths, { ...transfer, settles }, t('cash.fromTo', { from, to }));
  }

  function side(name, label) {
    const account = accountOf(chosen[name]);
    const balance = account && balanceWords(f, expectedIn(account), account);
    const hint =
      account && (isPerson(account) ? balance : t('cash.balanceAfter', { amount: balance }));
    const options = accountOptions(
      f,
      offered.filter((one) => !settling || !isPerson(one)),
    );
    return (
      <Bound form={form} name={name} as={Choices} label={t(label)} hint={hint} options={options} />
    );
  }
  const title = settling
    ? t(isRepaying ? 'cash.repayTitle' : 'cash.takeInTitle', { name: accountTitle(f, about) })
    : t('cash.move');
  return (
    <FormSheet
      writes
      title={title}
      action={settling || title}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <Bound
        form={form}
        name="amount"
        as={AmountField}
        size="large"
        label={t('common.amount')}
        hint={settling && personWords(f, expectedIn(about))}
      />
      {(!settling || isRepaying) && side('fromId', 'common.from')}
      {!isRepaying && side('toId', 'common.to')}
      <Columns least={130}>
        <Bound form={form} name="date" as={CashDayField} />
        <Bound
          form={form}
          name="fee"
          as={AmountField}
          label={t('cash.fee')}
          hint={chosen.fee > 0 && t('cash.feeHint')}
        />
      </Columns>
      <Bound form={form} name="note" as={TextField} label={t('common.note')} />
    </FormSheet>
  );
}
