import { expenseChangeSchema, reshare } from '@sullam/ledger';
import { keyBy } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { usePaths } from '../../../entities/building/hooks';
import { BothVersions } from '../../../entities/change/BothVersions';
import { ShareLine } from '../../../entities/split/ShareLine';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { Button, Footer, Heading, List, useFinish, useLedgerForm } from '../../../shared/ui';
import { changeExpense } from './api';
import { ExpenseFields, expenseValues } from './ExpenseFields';

export function EditExpenseForm({ expense, units, refused }) {
  const f = useFormat();
  const paths = usePaths();
  const finish = useFinish();
  const [entryId] = useState(refused?.id ?? newId);
  const [theirs, setTheirs] = useState(refused?.refusal.details?.current);
  const form = useLedgerForm(expenseChangeSchema, () => ({
    ...expenseValues(refused?.body ?? expense),
    version: (refused?.body ?? expense).version,
  }));
  const mine = useWatch({ control: form.control });

  const saveChanges = form.submit(async (changes) => {
    try {
      // Once the other admin's version has been shown, saving again replaces it knowingly.
      await changeExpense(
        paths,
        expense.id,
        { ...changes, version: theirs?.version ?? changes.version },
        entryId,
      );
      finish();
    } catch (failure) {
      if (failure.code !== 'edit_conflict') throw failure;
      setTheirs(failure.details.current);
    }
  });

  const isResplit = expense.shares.length > 0 && mine.amount > 0 && mine.amount !== expense.amount;
  const shares = isResplit
    ? reshare(expense.shares, mine.amount).map((share, i) => ({
        ...share,
        was: expense.shares[i].amount,
      }))
    : [];
  const byId = keyBy(units, ({ id }) => id);
  const header = (
    <>
      {theirs && <BothVersions mine={mine} theirs={theirs} />}
      <ExpenseFields form={form} />
      {isResplit && <Heading>{f.t('expenses.newShares')}</Heading>}
    </>
  );
  const line = ({ unitId, amount, was, voided }, place) => (
    <ShareLine
      unit={byId[unitId]}
      place={place}
      amount={voided ? null : amount}
      note={!voided && f.t('expenses.was', { amount: f.amount(was) })}
    />
  );
  return (
    <>
      <List
        still
        header={header}
        items={shares}
        keyOf={(share) => share.unitId}
        renderItem={line}
      />
      <Footer dirty={form.dirty}>
        <Button
          writes
          title={f.t(theirs ? 'expenses.saveMine' : 'expenses.save')}
          onPress={saveChanges}
        />
      </Footer>
    </>
  );
}
