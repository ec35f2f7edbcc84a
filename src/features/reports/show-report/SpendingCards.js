import { useNavigation } from '@react-navigation/native';
import { isYear } from '@sullam/ledger';
import { useBuilding } from '../../../entities/building/hooks';
import { categoryOf } from '../../../entities/expense/categories';
import { useFormat } from '../../../shared/i18n';
import { Bar, Caption, Card, Money, Row, Stack, Tap, Text } from '../../../shared/ui';

function CategoryBar({ period, category, title, after, ...bar }) {
  const { navigate } = useNavigation();
  return (
    <Tap onPress={() => navigate('ReportEntries', { period, term: 'expenses', category })}>
      <Stack gap="xxs">
        <Row spread wrap gap="none">
          <Text variant="strong">{title}</Text>
          <Row gap="xs" align="baseline">
            <Money bare value={bar.value} />
            {after && <Caption>{after}</Caption>}
          </Row>
        </Row>
        <Bar {...bar} />
      </Stack>
    </Tap>
  );
}

function ByCategory({ report: { period, byCategory } }) {
  const f = useFormat();
  const building = useBuilding();
  return (
    <Card title={f.t('reports.byCategory')} gap="xs">
      {byCategory.map(({ category, amount }) => (
        <CategoryBar
          key={category}
          {...categoryOf(f, building, category)}
          period={period}
          category={category}
          value={amount}
          of={byCategory[0].amount}
        />
      ))}
    </Card>
  );
}

const barOf = ({ planned, spent }) => ({
  value: spent,
  of: planned,
  tone: spent > planned ? 'red' : 'blue',
});

const totalWords = (f, { planned, spent }) =>
  f.t('budget.spentOf', { spent: f.amount(spent), amount: f.amount(planned) });

function AgainstBudget({ budget }) {
  const f = useFormat();
  const building = useBuilding();
  const bar = ({ category, planned, spent }) => {
    const { title: name } = categoryOf(f, building, category);
    const isOver = planned > 0 && spent > planned;
    return (
      <CategoryBar
        key={category}
        {...barOf({ planned, spent })}
        period={budget.year}
        category={category}
        title={isOver ? f.t('budget.over', { name, amount: f.amount(spent - planned) }) : name}
        after={planned ? f.t('budget.of', { amount: f.amount(planned) }) : f.t('budget.unplanned')}
      />
    );
  };
  return (
    <Card title={f.t('budget.against')} aside={<Caption>{totalWords(f, budget)}</Caption>} gap="xs">
      {budget.lines.map(bar)}
    </Card>
  );
}

/** Where the money went: against the budget for a year that has one, and otherwise by size. */
export function SpendingCards({ report, onPeriod }) {
  const f = useFormat();
  const { period, budget, byCategory, asOf } = report;
  if (budget && isYear(period)) return <AgainstBudget budget={budget} />;
  return (
    <>
      {byCategory.length > 0 && <ByCategory report={report} />}
      {budget && (
        <Card title={f.t('budget.against')} gap="xs" onPress={() => onPeriod(budget.year)}>
          <Bar {...barOf(budget)} />
          <Caption>
            {f.t('budget.yearUpTo', { day: f.day(asOf), total: totalWords(f, budget) })}
          </Caption>
        </Card>
      )}
    </>
  );
}
