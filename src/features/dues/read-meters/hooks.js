import {
  addMonths,
  billableUnits,
  field,
  labelKey,
  meterCharges,
  periodOf,
  periodOfRound,
  rateInCurrency,
  rateInMinor,
} from '@sullam/ledger';
import { groupBy, keyBy, maxBy, omit } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { usePaths } from '../../../entities/building/hooks';
import { outcomeOf } from '../../../entities/split/hooks';
import { namesOf } from '../../../entities/unit/names';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { confirm, toast, useDraft, useFinish, useLedgerForm } from '../../../shared/ui';
import { billMeters } from './api';
import { rowsOf } from './rows';

const terms = z.object({
  id: field.id,
  name: field.name,
  period: field.period,
  dueDate: field.day,
  fixedFee: field.signedAmount,
});
const termsSchema = z.discriminatedUnion('pricing', [
  terms.extend({ pricing: z.literal('rate'), rate: field.weight.positive('amount_not_positive') }),
  terms.extend({ pricing: z.literal('total'), total: field.amount }),
]);

const meterNamed = (meters, name = '') =>
  meters.find((one) => labelKey(one.name) === labelKey(name));
const feeOf = ({ fixedFee = 0 }) => fixedFee;
const usualFeeIn = (readings) =>
  feeOf(maxBy(Object.values(groupBy(readings, feeOf)), ({ length }) => length)?.[0] ?? {});

/** The terms that the meter was last billed on. Once every unit is read, it offers the next month. */
function termsAfter(meter, units, today) {
  const period = meter ? periodOfRound(meter, today) : periodOf(today);
  const read = meter?.readings.filter(({ unitId }) => units.some(({ id }) => id === unitId)) ?? [];
  const isDone = read.length > 0 && read.every((reading) => reading.period >= period);
  return {
    name: '',
    readings: [],
    ...meter,
    id: newId(),
    dueDate: today,
    period: isDone ? addMonths(meter.period, 1) : period,
  };
}

/** A voided bill as a new one. A meter starts where it last ended, which may have been corrected too. */
function termsAgain(voided, meter) {
  const isCarriedOn = ({ unitId }) =>
    meter?.readings.some((last) => last.unitId === unitId && last.period < voided.period);
  const readings = voided.readings.map((reading) =>
    omit(reading, ['usage', 'amount', ...(isCarriedOn(reading) ? ['previous'] : [])]),
  );
  return { ...voided, id: newId(), readings };
}

/** `name` is the meter that is read, `unsent` a bill that is being edited, and `voided` one to mend. */
export function useMeterRound(allUnits, listed, { name, unsent, voided }) {
  const f = useFormat();
  const paths = usePaths();
  const finish = useFinish();
  const today = useToday();
  const units = billableUnits(allUnits);
  const [start] = useState(() => {
    const meter = meterNamed(listed, name);
    return unsent ?? (voided ? termsAgain(voided, meter) : termsAfter(meter, units, today));
  });
  const mended = unsent || voided ? start : null;
  const form = useLedgerForm(termsSchema, () => ({
    id: start.id,
    name: start.name,
    period: start.period,
    dueDate: start.dueDate,
    pricing: start.total ? 'total' : 'rate',
    rate: start.rate ? rateInCurrency(start.rate, f.currency) : null,
    total: mended?.total ?? null,
    fixedFee: usualFeeIn(start.readings),
  }));
  const [opened] = useState(() => {
    const ownFees = start.readings
      .filter((reading) => feeOf(reading) !== form.getValues('fixedFee'))
      .map((reading) => ({ unitId: reading.unitId, fixedFee: feeOf(reading) }));
    return keyBy(mended?.readings ?? ownFees, ({ unitId }) => unitId);
  });
  const [typed, setTyped] = useState(opened);

  const values = useWatch({ control: form.control });
  useDraft(
    `meters ${(unsent ?? voided)?.id ?? name}`,
    typed !== opened && { values, typed },
    (kept) => {
      form.reset({ ...kept.values, id: start.id });
      setTyped(kept.typed);
    },
  );

  const meter = meterNamed(listed, values.name);
  // This very bill is the meter's newest from the moment that it is queued.
  const isThisBill = ({ period }) => meter.id === start.id && period === meter.period;
  const isLater = ({ period }) => period > mended?.period;
  const lastReadings = (meter?.readings ?? []).filter((one) => !isThisBill(one) && !isLater(one));
  const rows = rowsOf(units, lastReadings, typed, { ...values, fixedFee: values.fixedFee || 0 });
  const readings = rows.flatMap(({ reading }) => reading ?? []);
  const price =
    values.pricing === 'rate'
      ? { rate: rateInMinor(values.rate || 0, f.currency) }
      : { total: values.total };
  const isPriced = (price.rate || price.total) && readings.length > 0;
  const outcome = isPriced ? outcomeOf(() => meterCharges({ ...price, readings })) : {};

  function isAccepted() {
    const jumped = rows.filter(({ hasJumped }) => hasJumped);
    const skipped = rows.filter(({ reading, isBilled, last }) => last && !reading && !isBilled);
    const withUsage = ({ unit, usage }) => `${f.unit(unit.label)} (${f.number(usage)})`;
    const doubts = [
      jumped.length > 0 && f.t('meters.jumped', { units: namesOf(f, jumped, withUsage) }),
      skipped.length > 0 &&
        f.t('meters.skipped', {
          units: namesOf(
            f,
            skipped.map(({ unit }) => unit),
          ),
        }),
    ].filter(Boolean);
    const question = {
      title: f.t('meters.check'),
      message: doubts.join('\n\n'),
      action: f.t('meters.theyAreRight'),
    };
    return doubts.length === 0 || confirm({ ...question, cancel: f.t('common.keepEditing') });
  }

  async function save({ id, name: typedName, period, dueDate }) {
    if (readings.length === 0) return toast(f.t('meters.noneTyped'), { tone: 'red' });
    if (!(await isAccepted())) return undefined;
    await billMeters(
      paths,
      { id, name: typedName, period, dueDate, ...price, readings },
      outcome.total,
    );
    return finish();
  }

  return {
    ...outcome,
    form,
    rows,
    pricing: values.pricing,
    count: readings.length,
    dirty: form.dirty || typed !== opened,
    change: (unitId, changes) =>
      setTyped((old) => ({ ...old, [unitId]: { ...old[unitId], ...changes } })),
    save: form.submit(save),
  };
}
