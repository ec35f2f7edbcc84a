import { CYCLE_MONTHS, LIMITS, collectionSchema, instalmentsOf } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { DueDayField } from '../../../entities/unit/day-fields';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import {
  Bound,
  Choices,
  Columns,
  Notice,
  NumberField,
  useFinish,
  useLedgerForm,
} from '../../../shared/ui';
import { raiseCollection } from './api';
import { dueDayFrom } from './due-day';
import { NamedSplitForm } from './NamedSplitForm';

export function CollectionForm({ units, start = {} }) {
  const { t, day } = useFormat();
  const paths = usePaths();
  const finish = useFinish();
  const today = useToday();
  const form = useLedgerForm(collectionSchema, () => {
    const blank = {
      id: newId(),
      name: '',
      total: null,
      splitMode: 'equal',
      dueDate: today,
      instalments: 1,
      everyMonths: 1,
    };
    return { ...blank, ...pick(start, Object.keys(blank)) };
  });
  const [dueDate, count, everyMonths] = useWatch({
    control: form.control,
    name: ['dueDate', 'instalments', 'everyMonths'],
  });
  const dueDay = dueDayFrom(dueDate, useBuilding());
  const isSpread = Number.isInteger(count) && count > 1 && count <= LIMITS.monthsAtOnce;
  const last =
    isSpread && instalmentsOf([{ amount: 0 }], dueDate, count, { everyMonths, dueDay }).at(-1);
  return (
    <NamedSplitForm
      form={form}
      units={units}
      start={start}
      example={t('recurring.collectionExample')}
      saveWith={({ request }) =>
        form.submit((values) =>
          raiseCollection(paths, { ...values, ...request, dueDay }).then(finish),
        )
      }
    >
      <Columns>
        <Bound
          form={form}
          name="instalments"
          as={NumberField}
          label={t('recurring.instalments')}
          inputMode="numeric"
        />
        <Bound form={form} name="dueDate" as={DueDayField} />
      </Columns>
      {isSpread && (
        <Bound
          form={form}
          name="everyMonths"
          as={Choices}
          label={t('recurring.howOften')}
          options={CYCLE_MONTHS.map((value) => ({ value, title: t(`dues.every.${value}`) }))}
        />
      )}
      {isSpread && (
        <Notice>{t('recurring.spread', { from: day(dueDate), to: day(last.dueDate) })}</Notice>
      )}
    </NamedSplitForm>
  );
}
