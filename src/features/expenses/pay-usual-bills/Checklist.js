import { periodOf, sumOf } from '@sullam/ledger';
import { useEffect, useEffectEvent } from 'react';
import { CashAccountField } from '../../../entities/cash/CashAccountField';
import { useFormat } from '../../../shared/i18n';
import { restoredValue, useKeptState } from '../../../shared/session/kept-state';
import { useToday } from '../../../shared/session/today';
import {
  Bar,
  Blank,
  Button,
  Card,
  Footer,
  List,
  Loaded,
  Money,
  MonthRail,
  useSheet,
} from '../../../shared/ui';
import { BillLine } from './BillLine';
import { useBillPaying, useUsualBills } from './hooks';
import { BillSheet, PaySheet } from './sheets';

export function Checklist() {
  const { t } = useFormat();
  const thisMonth = periodOf(useToday());
  const [period, setPeriod] = useKeptState('billsMonth', thisMonth);
  const [accountId, setAccountId] = useKeptState('billsAccount', null);
  const [sheet, show] = useSheet();
  const query = useUsualBills(period);
  const paying = useBillPaying(period, accountId);
  const bills = (query.data ?? []).filter(
    (bill) => bill.expense || period >= (bill.firstPeriod ?? thisMonth),
  );
  const paid = bills.flatMap(({ expense }) => expense ?? []);

  const interrupted = bills.find(
    ({ id, expense }) => !expense && id === restoredValue('billToPay'),
  );
  const resume = useEffectEvent(() => show(PaySheet, { bill: interrupted, paying }));
  useEffect(() => void (interrupted?.id && resume()), [interrupted?.id]);

  const header = (
    <>
      <MonthRail value={period} max={thisMonth} onChange={setPeriod} />
      {bills.length > 0 && (
        <Card
          gap="sm"
          title={t('bills.paidOf', { paid: paid.length, all: bills.length })}
          aside={<Money value={sumOf(paid)} />}
        >
          <Bar value={paid.length} of={bills.length} />
          {paid.length < bills.length && (
            <CashAccountField
              use="expense"
              label={t('bills.payFrom')}
              value={accountId}
              onChange={setAccountId}
            />
          )}
        </Card>
      )}
    </>
  );
  const none = () => (
    <Blank icon="calendar-check-outline" title={t('bills.none')} message={t('bills.noneHint')} />
  );
  return (
    <>
      <List
        header={header}
        items={bills}
        empty={<Loaded query={query}>{none}</Loaded>}
        renderItem={(bill, place) => (
          <BillLine bill={bill} paying={paying} show={show} place={place} />
        )}
      />
      <Footer>
        <Button
          writes
          look={bills.length > 0 ? 'tinted' : 'solid'}
          icon="plus"
          title={t('bills.add')}
          onPress={() => show(BillSheet)}
        />
      </Footer>
      {sheet}
    </>
  );
}
