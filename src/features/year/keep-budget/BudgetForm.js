import {
  CATEGORIES,
  NO_BUDGET,
  budgetChangeSchema,
  budgetFee,
  plannedSpending,
} from '@sullam/ledger';
import { omit, pick, uniq } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { EditFooter } from '../../../entities/change/EditFooter';
import { useEditForm } from '../../../entities/change/hooks';
import { categoryOf, ownCategoryIds } from '../../../entities/expense/categories';
import { feeTitle } from '../../../entities/report/wording';
import { useFormat } from '../../../shared/i18n';
import {
  AmountField,
  Bound,
  Caption,
  Card,
  Line,
  Money,
  Page,
  Row,
  RowsCard,
  Text,
} from '../../../shared/ui';
import { changeBudget } from './api';
import { DraftOffers } from './DraftOffers';

const FIELDS = Object.keys(NO_BUDGET);

function SpendingFields({ value, onChange, spent }) {
  const f = useFormat();
  const building = useBuilding();
  const own = ownCategoryIds(building);
  // The rows stay as they were at first, also one that has been emptied.
  const [keys] = useState(uniq([...Object.keys({ ...spent, ...value }), ...own, ...CATEGORIES]));
  const line = (key) => {
    const look = categoryOf(f, building, key);
    const field = (
      <View style={styles.amount}>
        <AmountField
          size="compact"
          blank={0}
          label={look.title}
          value={value[key] ?? 0}
          onChange={(amount) =>
            onChange(amount === 0 ? omit(value, [key]) : { ...value, [key]: amount })
          }
        />
      </View>
    );
    const caption = spent[key] && f.t('budget.wasSpent', { amount: f.amount(spent[key]) });
    return <Line key={key} title={look.title} caption={caption} end={field} />;
  };
  return <RowsCard title={f.t('budget.spending')}>{keys.map(line)}</RowsCard>;
}

/** The fee that the typed figures give, once they can be read. */
function LiveFee({ form, basis }) {
  const f = useFormat();
  const typed = budgetChangeSchema.safeParse(useWatch({ control: form.control })).data;
  const fee = typed && budgetFee(typed, basis, f.currency.decimals);
  return (
    Number.isSafeInteger(fee) && (
      <Row spread wrap gap="none" aria-live="polite">
        <Text tone="muted">{feeTitle(f, basis)}</Text>
        <Money variant="title" value={fee} />
      </Row>
    )
  );
}

export function BudgetForm({ budget, entry }) {
  const { t, day } = useFormat();
  const paths = usePaths();
  const { year, lastYear, basis } = budget;
  const form = useEditForm(budgetChangeSchema, pick(budget, FIELDS), entry);
  const { setValue } = form;
  const [start] = useState(!entry && plannedSpending(budget) === 0 ? pick(lastYear, FIELDS) : {});
  useEffect(() => {
    for (const [name, value] of Object.entries(start)) setValue(name, value);
  }, [start, setValue]);
  return (
    <>
      <Page still>
        {plannedSpending(lastYear) > 0 && (
          <Caption>
            {t('budget.startsFrom', { from: day(lastYear.from), to: day(lastYear.to) })}
          </Caption>
        )}
        {start.spending && <DraftOffers form={form} lastYear={lastYear} />}
        <Bound form={form} name="spending" as={SpendingFields} spent={lastYear.spending} />
        <Card>
          {['reserve', 'otherIncome'].map((name) => (
            <Bound
              key={name}
              form={form}
              name={name}
              as={AmountField}
              blank={0}
              label={t(`activity.field.${name}`)}
              hint={t(`budget.hint.${name}`)}
            />
          ))}
        </Card>
      </Page>
      <EditFooter
        form={form}
        above={<LiveFee form={form} basis={basis} />}
        onPress={form.saveEdit((edit, entryId) => changeBudget(paths, year, edit, entryId))}
      />
    </>
  );
}

const styles = StyleSheet.create({ amount: { width: 120, maxWidth: '100%' } });
