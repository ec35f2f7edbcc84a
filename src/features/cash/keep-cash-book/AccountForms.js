import { CASH_KINDS, cashAccountChangeSchema, cashAccountSchema } from '@sullam/ledger';
import { useWatch } from 'react-hook-form';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { SidedAmountField } from '../../../entities/building/SidedAmountField';
import { addCashAccount } from '../../../entities/cash/api';
import { expectedIn, useCashAccounts, useOverdraftCheck } from '../../../entities/cash/hooks';
import { accountLook, accountTitle } from '../../../entities/cash/wording';
import { EditFooter } from '../../../entities/change/EditFooter';
import { useEditForm } from '../../../entities/change/hooks';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import {
  AmountField,
  Bound,
  Button,
  Caption,
  Card,
  Choices,
  Footer,
  Page,
  SwitchLine,
  TextField,
  useFinish,
  useLedgerForm,
} from '../../../shared/ui';
import { changeCashAccount } from './api';

function NameAndKind({ form, kinds }) {
  const { t } = useFormat();
  const options = kinds.map((kind) => ({
    value: kind,
    title: t(`cash.kind.${kind}`),
    icon: accountLook({ kind }).icon,
  }));
  const chosen = useWatch({ control: form.control, name: 'kind' });
  const hint = t(`cash.kindHint.${chosen}`);
  return (
    <Card>
      {kinds.length > 1 && (
        <Bound
          form={form}
          name="kind"
          as={Choices}
          label={t('cash.whatKind')}
          options={options}
          hint={hint}
        />
      )}
      <Bound form={form} name="name" as={TextField} label={t('activity.field.name')} />
    </Card>
  );
}

function OpeningCard({ form }) {
  const f = useFormat();
  const { t } = f;
  const { openingFund, openedOn } = useBuilding();
  const [first] = useCashAccounts();
  const sides = [
    { value: 1, title: t('cash.opening.held') },
    { value: -1, title: t('cash.opening.owed') },
  ];
  const field =
    useWatch({ control: form.control, name: 'kind' }) === 'person'
      ? { as: SidedAmountField, quiet: true, sides }
      : { as: AmountField, blank: 0 };
  return (
    <Card gap="xs">
      <Bound
        form={form}
        name="opening"
        label={t('cash.opening.on', { day: f.day(openedOn) })}
        placeholder={f.digits(0)}
        {...field}
      />
      <Caption>
        {t('cash.opening.hint', { fund: f.money(openingFund), first: accountTitle(f, first) })}
      </Caption>
    </Card>
  );
}

/** An account's part of the opening fund comes out of the first account, which may not hold that much. */
function useOpeningCheck(was = 0) {
  const mayTake = useOverdraftCheck();
  const firstId = useBuilding().id;
  return ({ opening = was }) => mayTake(firstId, opening - was, 'cash.opening.tooMuch');
}

export function NewAccountForm({ start }) {
  const mayOpen = useOpeningCheck(start?.opening);
  const paths = usePaths();
  const finish = useFinish();
  const form = useLedgerForm(cashAccountSchema, () => ({
    id: newId(),
    name: '',
    kind: 'wallet',
    opening: 0,
    ...start,
  }));
  const save = form.submit(
    async (account) => (await mayOpen(account)) && addCashAccount(paths, account).then(finish),
  );
  return (
    <>
      <Page still>
        <NameAndKind form={form} kinds={CASH_KINDS} />
        <OpeningCard form={form} />
      </Page>
      <Footer dirty={form.dirty}>
        <Button writes title={useFormat().t('common.save')} onPress={save} />
      </Footer>
    </>
  );
}

export function EditAccountForm({ account, entry }) {
  const f = useFormat();
  const paths = usePaths();
  const isFirst = account.id === useBuilding().id;
  const { name, kind, opening, archived, isCollectors } = account;
  const form = useEditForm(
    cashAccountChangeSchema,
    { name: name ?? accountTitle(f, account), kind, opening, archived },
    entry,
  );
  const mayOpen = useOpeningCheck(opening);
  // The first account shows a name before it has one.
  const save = form.saveEdit(
    async (edit, entryId) =>
      (await mayOpen(edit)) &&
      changeCashAccount(
        paths,
        account,
        edit.name && !name ? { ...edit, seen: { ...edit.seen, name } } : edit,
        entryId,
      ),
  );
  const kinds = isCollectors ? [] : CASH_KINDS.filter((one) => !isFirst || one !== 'person');
  return (
    <>
      <Page still>
        <NameAndKind form={form} kinds={kinds} />
        {!isFirst && <OpeningCard form={form} />}
        {!isFirst && (
          <Card>
            {expectedIn(account) === 0 ? (
              <Bound
                form={form}
                name="archived"
                as={SwitchLine}
                title={f.t('cash.putAway')}
                caption={f.t('cash.putAwayHint')}
              />
            ) : (
              <Caption>{f.t('errors.cash_account_not_empty')}</Caption>
            )}
          </Card>
        )}
      </Page>
      <EditFooter form={form} onPress={save} />
    </>
  );
}
