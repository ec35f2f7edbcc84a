import { useViewer } from '../entities/building/hooks';
import { Book } from '../features/expenses/browse-book/Book';
import { BillsLeft } from '../features/expenses/pay-usual-bills/BillsLeft';
import { useFormat } from '../shared/i18n';
import { MenuSheet, Screen, useSearch, useSheet } from '../shared/ui';

export function ExpenseBookScreen({ navigation: { navigate } }) {
  const { t } = useFormat();
  const keepsBooks = useViewer().can('keepBooks');
  const search = useSearch(t('expenses.search'));
  const [sheet, show] = useSheet();
  const title = t('reports.term.expenses');
  const actions = [
    {
      icon: 'calendar-check-outline',
      title: t('bills.title'),
      caption: t('bills.hint'),
      onPress: () => navigate('UsualBills'),
    },
    {
      icon: 'tag-outline',
      tone: 'purple',
      title: t('expenses.ownCategories'),
      onPress: () => navigate('Categories'),
    },
    { icon: 'safe', tone: 'green', title: t('cash.book'), onPress: () => navigate('CashBook') },
  ];
  const more = keepsBooks && {
    icon: 'dots-vertical',
    label: t('repairs.more'),
    onPress: () => show(MenuSheet, { title, actions }),
  };
  return (
    <Screen tab title={title} actions={[search.action, more]} below={search.box}>
      <Book search={search}>{keepsBooks && <BillsLeft />}</Book>
      {sheet}
    </Screen>
  );
}
