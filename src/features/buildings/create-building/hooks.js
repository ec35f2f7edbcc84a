import {
  addMonths,
  buildingSchema,
  decimalsOf,
  field,
  firstDayOf,
  firstDuesPeriod,
  periodOf,
} from '@sullam/ledger';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { keepTypedAmounts } from '../../../entities/building/currency-change';
import { withFeePlan } from '../../../entities/unit-list/drafts';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { currencyOf, deviceCountry, deviceTimeZone } from '../../../shared/i18n/device';
import { useToday } from '../../../shared/session/today';
import { useDraft, useLedgerForm } from '../../../shared/ui';
import { createBuilding } from './api';

const setupSchema = buildingSchema.extend({ fee: field.amount.nullable() });

const lastCountedOn = (day) => addMonths(firstDuesPeriod(day), -1);

const amountsIn = ({ openingFund, fee, units }, move) => ({
  openingFund: move(openingFund),
  fee: move(fee),
  units: units.map((unit) => ({
    ...unit,
    fee: move(unit.fee),
    openingBalance: move(unit.openingBalance),
    openingMonths: unit.openingMonths?.map((month) => ({ ...month, amount: move(month.amount) })),
  })),
});

export function useBuildingSetup() {
  const f = useFormat();
  const form = useLedgerForm(setupSchema, () => ({
    id: newId(),
    name: '',
    country: deviceCountry(),
    currency: currencyOf(deviceCountry()),
    timeZone: deviceTimeZone(),
    dueDay: 1,
    fee: null,
    openingFund: 0,
    units: [],
  }));
  const [currency, country, timeZone, fee, drafts] = useWatch({
    control: form.control,
    name: ['currency', 'country', 'timeZone', 'fee', 'units'],
  });
  const today = useToday(timeZone);
  const [chosenDay, setOpenedOn] = useState(null);
  const [cycleMonths, setCycleMonths] = useState(1);
  const [listedThrough, setListedThrough] = useState(null);
  const openedOn = chosenDay ?? firstDayOf(periodOf(today));
  // A list of quarters or halves holds the whole of the one that is running.
  const through = listedThrough > lastCountedOn(today) ? listedThrough : lastCountedOn(openedOn);

  const draft = { values: form.getValues(), openedOn, cycleMonths, listedThrough };
  useDraft('building', drafts.length > 0 && draft, (kept) => {
    form.reset({ ...kept.values, id: form.getValues('id') }, { keepDefaultValues: true });
    setOpenedOn(kept.openedOn);
    setCycleMonths(kept.cycleMonths);
    setListedThrough(kept.listedThrough);
  });

  const onCurrency = (to) => keepTypedAmounts(form, { from: currency, to }, amountsIn);

  /** The books open where the list's months end, so that no month is billed twice or never. */
  function openAfter(last) {
    const next = firstDayOf(addMonths(last, 1));
    setListedThrough(last);
    if (last !== lastCountedOn(openedOn)) setOpenedOn(next < today ? next : today);
  }

  function onTerms(said) {
    if (said.through) openAfter(said.through);
    // A fee that she typed is today's, and her sheet's may be last year's.
    if (!said.fee || fee) return;
    form.setValue('fee', said.fee);
    setCycleMonths(said.cycleMonths ?? 1);
  }

  function create(values) {
    const plan = { from: addMonths(through, 1), cycleMonths, amountPerUnit: fee };
    const units = withFeePlan(f, form.getValues('units'), plan);
    return createBuilding(buildingSchema.parse({ ...values, openedOn, ...units }));
  }

  return {
    form,
    today,
    building: { currency, decimals: decimalsOf(currency), country, openedOn },
    terms: {
      isNew: true,
      fee,
      cycleMonths,
      through,
      latest: lastCountedOn(today),
    },
    listedThrough,
    setOpenedOn,
    setCycleMonths,
    openAfter,
    onCurrency,
    onTerms,
    create: form.submit(create),
  };
}
