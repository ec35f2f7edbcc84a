import { useNavigation } from '@react-navigation/native';
import { periodOf } from '@sullam/ledger';
import { useState } from 'react';
import { useViewer } from '../../../entities/building/hooks';
import { useCategoryOptions } from '../../../entities/expense/CategoryField';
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
  Row,
  RowsCard,
  Stack,
} from '../../../shared/ui';
import { useBook } from './hooks';

const FIRST_FOUND = 3;

function IncomeLine({ income }) {
  const { text } = useFormat();
  const { navigate } = useNavigation();
  const { id: incomeId, source, isNew } = income;
  const canChange = useViewer().can('keepBooks') && !income.voidReason && !income.locked;
  const open = () => (isNew ? navigate('Outbox') : navigate('EditIncome', { incomeId }));
  return (
    <BookLine
      row={income}
      icon="cash-plus"
      tone="green"
      amountTone="green"
      title={text(source)}
      caption={text(income.note)}
      onPress={canChange ? open : undefined}
    />
  );
}

/** The first of the other income that a search of the expenses also finds. */
function FoundIncome({ period, search, onShowAll }) {
  const { t } = useFormat();
  const { rows } = useBook({ period, search, filter: 'income' });
  const all = <Button look="plain" title={t('common.showAll')} onPress={onShowAll} />;
  return (
    rows.length > 0 && (
      <RowsCard title={t('reports.term.otherIncome')} aside={all}>
        {rows.slice(0, FIRST_FOUND).map((income) => (
          <IncomeLine key={income.id} income={income} />
        ))}
      </RowsCard>
    )
  );
}

/** The children stand under the month's total, except during a search. */
export function Book({ search, children }) {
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
    ...useCategoryOptions().map(({ value, title }) => ({ value, title })),
  ];
  const header = (
    <>
      {!everywhere && <MonthRail value={period} max={thisMonth} onChange={setPeriod} />}
      <Row spread wrap>
        <Stack gap="none">
          <Caption>
            {everywhere
              ? t(`expenses.foundTotal.${kind}`)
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
      {!search.text && children}
      <Filters options={options} value={filter} onChange={setFilter} />
      {filter === 'all' && search.text.trim() !== '' && (
        <FoundIncome period={period} search={search.text} onShowAll={() => setFilter('income')} />
      )}
    </>
  );
  const none = () =>
    search.text ? (
      <Blank icon="magnify" tone="grey" title={t(`expenses.noneFound.${kind}`)}>
        <Button look="tinted" title={t('common.endSearch')} onPress={search.clear} />
      </Blank>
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
