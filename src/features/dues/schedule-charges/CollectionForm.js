import { LIMITS, collectionSchema, monthsAfter } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { usePaths } from '../../../entities/building/hooks';
import { DueDayField } from '../../../entities/unit/day-fields';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Bound, Columns, Notice, NumberField, useFinish, useLedgerForm } from '../../../shared/ui';
import { raiseCollection } from './api';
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
    };
    return { ...blank, ...pick(start, Object.keys(blank)) };
  });
  const [dueDate, count] = useWatch({ control: form.control, name: ['dueDate', 'instalments'] });
  const isSpread = Number.isInteger(count) && count > 1 && count <= LIMITS.monthsAtOnce;
  return (
    <NamedSplitForm
      form={form}
      units={units}
      start={start}
      example={t('recurring.collectionExample')}
      saveWith={({ request }) =>
        form.submit((values) => raiseCollection(paths, { ...values, ...request }).then(finish))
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
        <Notice>
          {t('recurring.spread', { from: day(dueDate), to: day(monthsAfter(dueDate, count - 1)) })}
        </Notice>
      )}
    </NamedSplitForm>
  );
}
