import { incomeSchema } from '@sullam/ledger';
import { usePaths } from '../../../entities/building/hooks';
import { CashDayField } from '../../../entities/unit/day-fields';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import {
  AmountField,
  Bound,
  Button,
  Card,
  Footer,
  Notice,
  Page,
  TextField,
  useFinish,
  useLedgerForm,
} from '../../../shared/ui';
import { recordIncome } from './api';

export function IncomeForm({ start }) {
  const { t } = useFormat();
  const paths = usePaths();
  const today = useToday();
  const finish = useFinish();
  const form = useLedgerForm(incomeSchema, () => ({
    id: newId(),
    amount: null,
    date: today,
    source: '',
    note: null,
    ...start,
  }));
  return (
    <>
      <Page still>
        <Notice>{t('expenses.noneHint.income')}</Notice>
        <Card>
          <Bound
            form={form}
            name="amount"
            as={AmountField}
            size="large"
            label={t('common.amount')}
          />
          <Bound form={form} name="source" as={TextField} label={t('expenses.source')} />
          <Bound form={form} name="date" as={CashDayField} />
          <Bound form={form} name="note" as={TextField} label={t('common.note')} />
        </Card>
      </Page>
      <Footer dirty={form.dirty}>
        <Button
          writes
          title={t('common.save')}
          onPress={form.submit((income) => recordIncome(paths, income).then(finish))}
        />
      </Footer>
    </>
  );
}
