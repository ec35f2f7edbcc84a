import { accountsOf, billableUnits, usualPayerOf } from '@sullam/ledger';
import { useWatch } from 'react-hook-form';
import { useBuilding } from '../../../entities/building/hooks';
import { accountOptions, useOfferedAccounts } from '../../../entities/cash/CashAccountField';
import { UnitField } from '../../../entities/unit/parts';
import { PayerField } from '../../../entities/unit/PayerField';
import { useFormat } from '../../../shared/i18n';
import { useKeptState } from '../../../shared/session/kept-state';
import { useUser } from '../../../shared/session';
import { useToday } from '../../../shared/session/today';
import { Bound, Button, Choices, TextField } from '../../../shared/ui';

const NOBODY = { cashAccountId: null, paidByUnitId: null, owedTo: null };
const OTHERS = { person: 'account-plus-outline', unit: 'home-outline', later: 'clock-outline' };

/** A form must name its payer, where a request that names none means the first account. */
export const withPayer = (schema) =>
  schema.superRefine((values, ctx) => {
    if (Object.keys(NOBODY).some((name) => values[name])) return;
    for (const name of ['paidByUnitId', 'owedTo'])
      ctx.addIssue({ code: 'custom', path: [name], message: 'required' });
  });

/**
 * Who paid: a cash account, a person, a unit, or nobody yet. With one cash box it is only a link.
 * A saved expense's household is changed on its receipt.
 */
export function PayerFields({ form, units, isNew }) {
  const f = useFormat();
  const { t } = f;
  const user = useUser();
  const building = useBuilding();
  const today = useToday();
  const [cashAccountId, paidByUnitId] = useWatch({
    control: form.control,
    name: Object.keys(NOBODY),
  });
  const accounts = useOfferedAccounts(cashAccountId);
  const [chosen, setChosen] = useKeptState('expensePayer', null);
  const payer = cashAccountId ?? chosen ?? (paidByUnitId ? 'unit' : 'person');

  function choose(next) {
    const start = {
      person: { owedTo: user.displayName },
      later: { owedTo: form.getValues('vendor') },
      unit: {},
    }[next] ?? { cashAccountId: next };
    for (const [name, value] of Object.entries({ ...NOBODY, ...start }))
      form.setValue(name, value, { shouldDirty: true });
    form.clearErrors(Object.keys(NOBODY));
    setChosen(next);
  }

  if (accounts.length < 2 && payer === building.id && !chosen)
    return (
      <Button look="plain" title={t('expenses.notFromBox')} onPress={() => setChosen(payer)} />
    );
  const options = [
    ...accountOptions(f, accounts.length > 0 ? accounts : [{ id: building.id, kind: 'cash' }]),
    ...Object.entries(OTHERS).map(([value, icon]) => ({
      value,
      icon,
      title: t(`expenses.payer.${value}`),
    })),
  ];
  const words = payer in OTHERS && {
    label: t(`expenses.payerName.${payer}`),
    hint: t(`expenses.payerHint.${payer}`),
  };
  const offered = [
    ...billableUnits(units),
    ...units.filter(({ id, archived }) => archived && id === paidByUnitId),
  ];
  const unitOf = (unitId) => units.find(({ id }) => id === unitId) ?? {};
  const unit = unitOf(paidByUnitId);
  return (
    <>
      <Choices label={t('cash.paidFrom')} options={options} value={payer} onChange={choose} />
      {payer === 'unit' ? (
        <Bound
          key="unit"
          form={form}
          name="paidByUnitId"
          as={UnitField}
          units={offered}
          onChange={(id) => isNew && form.setValue('householdId', usualPayerOf(unitOf(id)) ?? null)}
          {...words}
        />
      ) : (
        words && <Bound form={form} name="owedTo" as={TextField} {...words} />
      )}
      {isNew && unit.tenants && (
        <Bound
          form={form}
          name="householdId"
          as={PayerField}
          label={t('payments.whosePayment')}
          accounts={accountsOf(unit, today)}
        />
      )}
    </>
  );
}
