import { useNavigation } from '@react-navigation/native';
import { CATEGORIES, periodOf } from '@sullam/ledger';
import { useState } from 'react';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { useVoid } from '../../../entities/correction/hooks';
import { BookLine, ExpenseLine } from '../../../entities/expense/parts';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import {
  Blank,
  Button,
  Caption,
  CardSlice,
  Filters,
  List,
  Loaded,
  Money,
  MonthRail,
  NoMatches,
  Row,
  Stack,
} from '../../../shared/ui';
import { useBook } from './hooks';

function IncomeLine({ income }) {
  const { text } = useFormat();
  const paths = usePaths();
  const voidIt = useVoid();
  const { id, amount, source } = income;
  const canVoid = useViewer().can('keepBooks') && !income.voidReason && !income.waiting;
  const onPress = canVoid
    ? () => voidIt('income', paths.incomes(id), { amount, name: source })
    : undefined;
  return (
    <BookLine
      row={income}
      icon="cash-plus"
      tone="green"
      amountTone="green"
      title={text(source)}
      caption={text(income.note)}
      onPress={onPress}
    />
  );
}

export function Book({ search }) {
  const { t, month } = useFormat();
  const { navigate } = useNavigation();
  const { can } = useViewer();
  const thisMonth = periodOf(useToday());
  const [chosen, setPeriod] = useState(null);
  const [filter, setFilter] = useState('all');
  const period = chosen ?? thisMonth;
  const { kind, query, rows, total, everywhere } = useBook({ period, filter, search: search.text });

  const options = [
    { value: 'all', title: t('units.filter.all') },
    { value: 'income', title: t('reports.term.otherIncome') },
    ...CATEGORIES.map((value) => ({ value, title: t(`expenses.category.${value}`) })),
  ];
  const header = (
    <>
      {!everywhere && <MonthRail value={period} max={thisMonth} onChange={setPeriod} />}
      <Row spread wrap>
        <Stack gap="none">
          <Caption>
            {everywhere
              ? t('expenses.foundTotal')
              : t(`expenses.totalOf.${kind}`, { month: month(period) })}
          </Caption>
          {query.data && <Money value={total} variant="title" />}
        </Stack>
        {can('keepBooks') && (
          <Button
            writes
            icon="plus"
            title={t(`expenses.add.${kind}`)}
            onPress={() => navigate(kind === 'income' ? 'RecordIncome' : 'RecordExpense')}
          />
        )}
      </Row>
      <Filters options={options} value={filter} onChange={setFilter} />
    </>
  );
  const none = () =>
    search.text ? (
      <NoMatches onClear={search.clear} />
    ) : (
      <Blank
        icon="receipt-text-outline"
        tone="purple"
        title={t('expenses.none', { month: month(period) })}
        message={t(`expenses.noneHint.${kind}`)}
      />
    );
  return (
    <List
      header={header}
      items={rows}
      pages={query}
      empty={<Loaded query={query}>{none}</Loaded>}
      renderItem={(row, place) => (
        <CardSlice {...place}>
          {kind === 'income' ? <IncomeLine income={row} /> : <ExpenseLine expense={row} />}
        </CardSlice>
      )}
    />
  );
}
