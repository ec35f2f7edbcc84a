import { expenseChangeSchema, previewOf } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useBuilding } from '../../../entities/building/hooks';
import { useOverdraftCheck } from '../../../entities/cash/hooks';
import { EditFooter } from '../../../entities/change/EditFooter';
import { useEditForm } from '../../../entities/change/hooks';
import { changeExpense } from '../../../entities/expense/api';
import { useSplit } from '../../../entities/split/hooks';
import { SplitModes, SplitPreview, SplitProblem } from '../../../entities/split/SplitPreview';
import { useFormat } from '../../../shared/i18n';
import { useKeptState } from '../../../shared/session/kept-state';
import { Card, SwitchLine } from '../../../shared/ui';
import { ExpenseFields, expenseValues } from './ExpenseFields';
import { ArchivedWarning, KeptShares, resharedOf } from './KeptShares';
import { withPayer } from './PayerFields';
import { splitOf } from './repeat';

const schema = withPayer(expenseChangeSchema);

export function EditExpenseForm({ expense, units, entry }) {
  const { t } = useFormat();
  const building = useBuilding();
  const mayTake = useOverdraftCheck();
  const wasSplit = expense.shares.length > 0;
  const before = previewOf(expense.shares.filter(({ voided }) => !voided));
  const shown = {
    ...expenseValues(expense, building.id),
    splitMode: expense.splitMode,
    previewed: before,
  };
  const form = useEditForm(schema, shown, entry);
  const [amount, splitMode] = useWatch({ control: form.control, name: ['amount', 'splitMode'] });
  const split = useSplit(units, amount, {
    ...(wasSplit && splitOf(expense)),
    ...entry?.body,
    splitMode: splitMode ?? 'equal',
  });
  const [isReplanned, setReplanned] = useKeptState(
    'isReplanned',
    !wasSplit || Boolean(entry?.body.unitIds),
  );
  const [replans, keepsWeights] = [isReplanned, !isReplanned].map((is) => is && Boolean(splitMode));
  const replan = () => setReplanned(true);

  async function send(edit, entryId) {
    const { cashAccountId } = { ...shown, ...edit };
    const taken = cashAccountId === shown.cashAccountId ? shown.amount : 0;
    return (
      (await mayTake(cashAccountId, amount - taken)) &&
      changeExpense(building, expense, edit, entryId)
    );
  }
  const plan = replans && {
    ...pick(split.request, ['splitMode', 'customAmounts', 'previewed']),
    unitIds: split.chosenIds,
    ownersPay: wasSplit ? undefined : split.ownersPay,
  };
  const setSplit = (isOn) =>
    form.setValue('splitMode', isOn ? split.mode : null, { shouldDirty: true });

  const fields = (
    <>
      <ExpenseFields form={form} units={units} />
      <Card gap="sm">
        <SwitchLine
          title={t('expenses.split')}
          caption={t(wasSplit && !splitMode ? 'expenses.unsplitHint' : 'expenses.splitHint')}
          value={Boolean(splitMode)}
          onChange={setSplit}
        />
        {replans && <SplitModes split={wasSplit ? { ...split, setOwnersPay: null } : split} />}
      </Card>
    </>
  );
  const kept = keepsWeights && {
    shares: resharedOf(expense.saved ?? expense, amount),
    onReplan: replan,
  };
  return (
    <>
      {kept ? (
        <KeptShares {...kept}>{fields}</KeptShares>
      ) : (
        <SplitPreview split={split} before={wasSplit ? before : undefined} hidden={!replans}>
          {fields}
        </SplitPreview>
      )}
      <EditFooter
        form={form}
        title={t('expenses.save')}
        above={kept ? <ArchivedWarning {...kept} /> : replans && <SplitProblem split={split} />}
        disabled={replans && Boolean(split.problem)}
        onTheirs={(theirs) => (theirs.previewed || theirs.splitMode) && setReplanned(false)}
        onPress={form.saveEdit(send, plan)}
      />
    </>
  );
}
