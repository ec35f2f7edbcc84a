import { useNavigation } from '@react-navigation/native';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { categoryOf } from '../../../entities/expense/categories';
import { useFormat } from '../../../shared/i18n';
import { CardSlice, Line, MenuSheet, Money, Pill, WaitingChip, confirm } from '../../../shared/ui';
import { removeBill } from './api';
import { AdvanceSheet, BillSheet, PaySheet } from './sheets';

export function BillLine({ bill, paying, show, place }) {
  const f = useFormat();
  const { t } = f;
  const paths = usePaths();
  const { navigate } = useNavigation();
  const category = categoryOf(f, useBuilding(), bill.category);
  const { amount, expense, waiting } = bill;
  const title = f.text(bill.name);
  const advance = paying.advanceOn(bill);
  const payOther = () => show(PaySheet, { bill, paying });

  const remove = async () =>
    (await confirm({
      title: t('bills.remove'),
      message: t('bills.removeHint', { name: title }),
      action: t('members.remove'),
      danger: true,
    })) && removeBill(paths, bill);
  const actions = [
    expense
      ? {
          icon: 'receipt-text-outline',
          tone: 'green',
          title: t('bills.openExpense'),
          onPress: () =>
            waiting ? navigate('Outbox') : navigate('Expense', { expenseId: expense.id }),
        }
      : {
          writes: true,
          icon: 'cash',
          tone: 'green',
          title: t('bills.payOther'),
          onPress: payOther,
        },
    {
      writes: true,
      icon: 'hand-coin-outline',
      tone: 'orange',
      title: t('bills.giveAdvance'),
      onPress: () => show(AdvanceSheet, { bill }),
    },
    {
      writes: true,
      icon: 'pencil-outline',
      title: t('common.edit'),
      onPress: () => show(BillSheet, { bill }),
    },
    {
      writes: true,
      icon: 'trash-can-outline',
      tone: 'red',
      title: t('bills.remove'),
      onPress: remove,
    },
  ];

  const payTitle = amount
    ? t('bills.pay', { amount: f.amount(amount - advance) })
    : t('bills.enter');
  const pay = !expense && (
    <Pill
      writes
      look="chosen"
      title={payTitle}
      label={`${payTitle}: ${title}`}
      onPress={amount ? () => paying.pay(bill) : payOther}
    />
  );
  const terms = f.facts(
    amount ? f.money(amount) : t('bills.varies'),
    advance > 0 && t('bills.lessAdvance', { amount: f.amount(advance) }),
  );
  const state = expense
    ? {
        icon: 'check',
        tone: 'green',
        caption: t('bills.paidOn', { day: f.day(expense.date) }),
        end: <Money bare value={expense.amount} />,
      }
    : { icon: category.icon, tone: category.tone, caption: terms };
  return (
    <CardSlice {...place} action={pay}>
      <Line
        {...state}
        role="button"
        title={title}
        below={waiting && <WaitingChip />}
        onPress={() => show(MenuSheet, { title, actions })}
      />
    </CardSlice>
  );
}
