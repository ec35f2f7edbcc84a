import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../shared/i18n';
import { UploadProgress } from '../../shared/photos/Photo';
import { Bar, Icon, Line, Money, Row, Stack, Text, WaitingChip } from '../../shared/ui';
import { useBuilding } from '../building/hooks';
import { voidedWords } from '../correction/wording';
import { categoryOf } from './categories';

/** A row of the book: an expense, or with its own icon and title, other income. */
export function BookLine({ row, caption, amountTone = 'text', ...props }) {
  const f = useFormat();
  const struck = Boolean(row.voidReason);
  const end = (
    <Row gap="xs">
      {row.receiptFileId && <Icon name="paperclip" size={16} tone="muted" />}
      <Money value={row.amount} struck={struck} tone={struck ? 'muted' : amountTone} />
    </Row>
  );
  const waiting = row.waiting && (
    <>
      <WaitingChip />
      <UploadProgress id={row.receiptFileId} />
    </>
  );
  return (
    <Line
      {...props}
      struck={struck}
      caption={f.facts(f.day(row.date), caption, struck && voidedWords(f, row.voidReason))}
      below={waiting}
      end={end}
    />
  );
}

export function ExpenseLine({ expense }) {
  const f = useFormat();
  const { navigate } = useNavigation();
  const { id, vendor, isNew } = expense;
  const { title: category, ...look } = categoryOf(f, useBuilding(), expense.category);
  const open = () => (isNew ? navigate('Outbox') : navigate('Expense', { expenseId: id }));
  return (
    <BookLine
      {...look}
      row={expense}
      title={f.text(vendor) || category}
      caption={vendor && category}
      onPress={open}
    />
  );
}

/** A report's `byCategory`, largest first. */
export function CategoryBars({ categories }) {
  const f = useFormat();
  const building = useBuilding();
  return categories.map(({ category, amount }) => (
    <Stack key={category} gap="xxs">
      <Row spread>
        <Text>{categoryOf(f, building, category).title}</Text>
        <Money bare value={amount} />
      </Row>
      <Bar value={amount} of={categories[0].amount} tone={categoryOf(f, building, category).tone} />
    </Stack>
  ));
}
