import { useNavigation } from '@react-navigation/native';
import {
  budgetFee,
  budgetNeed,
  cycleOf,
  periodOf,
  plannedSpending,
  spanIn,
  termsForFee,
  versionOfPlans,
} from '@sullam/ledger';
import { useBilling, useBuilding } from '../../../entities/building/hooks';
import { CategoryBars } from '../../../entities/expense/parts';
import { useFeePlan } from '../../../entities/fee-plan/hooks';
import { feeTitle } from '../../../entities/report/wording';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import {
  Blank,
  Button,
  Caption,
  Card,
  Chip,
  Columns,
  Fact,
  Footer,
  Money,
  Notice,
  Page,
  Row,
  RowsCard,
  WaitingChip,
  confirm,
} from '../../../shared/ui';

const feeIn = (plan, { splitMode }) => (splitMode ? plan?.total : plan?.amountPerUnit);

/** The `plan` that this fee would replace, and its `successor`, from the year's first month that is not billed. */
function usePlanFor({ year, basis }, fee) {
  const plans = useFeePlan().data?.history;
  const [first, last] = spanIn(useBuilding(), year).map(periodOf);
  const { billed, next, thisCycle } = useBilling();
  const from = [first, next.period, thisCycle.period].sort().at(-1);
  if (!plans || from > last) return {};
  const { plan } = cycleOf(plans, from);
  const seen = { version: versionOfPlans(plans) };
  const isNew = fee && feeIn(plan, basis) !== fee;
  const billedBefore = billed.filter((period) => first <= period && period < from);
  return { plan, billedBefore, successor: isNew && { from, ...termsForFee(fee, basis), seen } };
}

function FeeCard({ budget, fee, plan }) {
  const f = useFormat();
  const { basis } = budget;
  const planned = feeIn(plan, basis);
  const isPlan = planned === fee;
  const words = [
    basis.splitMode
      ? f.t('budget.splitAsPlanned', { mode: f.t(`split.mode.${basis.splitMode}`) })
      : f.t(basis.fixed > 0 ? 'budget.sharedLessFixed' : 'budget.shared', {
          shares: f.number(basis.hundredths / 100),
        }),
    basis.splitMode && basis.fixed > 0 && f.t('budget.besideFixed'),
    planned && !isPlan && f.t('budget.planSays', { amount: f.amount(planned) }),
  ];
  return (
    <Card gap="none">
      <Row spread wrap gap="xxs">
        <Caption>{feeTitle(f, basis)}</Caption>
        {budget.waiting || plan?.waiting ? (
          <WaitingChip />
        ) : (
          isPlan && <Chip tone="green" icon="check" title={f.t('budget.isPlan')} />
        )}
      </Row>
      <Money variant="display" value={fee} />
      <Caption>{words.filter(Boolean).join(' ')}</Caption>
    </Card>
  );
}

/** A year's budget and its fee. With `onAdopt(plan)` it can be edited, and made the fee plan. */
export function BudgetPage({ budget, onAdopt }) {
  const f = useFormat();
  const { t, money } = f;
  const { navigate } = useNavigation();
  const { year, spending, reserve, otherIncome, basis } = budget;
  const fee = budgetFee(budget, basis, f.currency.decimals);
  const { plan, billedBefore, successor } = usePlanFor(budget, fee);
  const edit = { writes: true, onPress: () => navigate('EditBudget', { year }) };
  if (plannedSpending(budget) === 0)
    return (
      <Page>
        <Blank
          icon="calculator-variant-outline"
          title={t('budget.none', { year: f.yearName(year) })}
          message={t('budget.noneHint')}
        >
          {onAdopt && <Button {...edit} title={t('budget.draft')} />}
        </Blank>
      </Page>
    );

  async function adopt() {
    const effects = [
      t(basis.splitMode ? 'budget.adoptTotal' : 'budget.adoptMessage', {
        amount: money(fee),
        month: f.month(successor.from),
      }),
      billedBefore.length > 0 && t('feePlan.billedStays', { months: f.months(billedBefore) }),
    ];
    const question = {
      title: t('budget.adopt'),
      message: effects.filter(Boolean).join('\n\n'),
      action: t('feePlan.change'),
    };
    if (await confirm(question)) await onAdopt({ id: newId(), ...successor });
  }
  const categories = Object.entries(spending)
    .map(([category, amount]) => ({ category, amount }))
    .sort((a, b) => b.amount - a.amount);
  return (
    <>
      <Page>
        {fee ? (
          <FeeCard budget={budget} fee={fee} plan={plan} />
        ) : (
          <Notice>{t('budget.noFee')}</Notice>
        )}
        <RowsCard>
          <Fact name={t('budget.spending')}>{money(plannedSpending(budget))}</Fact>
          {reserve > 0 && <Fact name={t('budget.plusReserve')}>{money(reserve)}</Fact>}
          {otherIncome > 0 && <Fact name={t('budget.lessIncome')}>{money(otherIncome)}</Fact>}
          <Fact name={t('budget.need')}>
            <Money tone="primary" value={Math.max(0, budgetNeed(budget))} />
          </Fact>
        </RowsCard>
        <Card title={t('reports.byCategory')}>
          <CategoryBars categories={categories} />
        </Card>
      </Page>
      {onAdopt && (
        <Footer>
          <Columns least={130} gap="sm">
            <Button {...edit} look="tinted" title={t('common.edit')} />
            {successor && <Button writes title={t('budget.adopt')} onPress={adopt} />}
          </Columns>
        </Footer>
      )}
    </>
  );
}
