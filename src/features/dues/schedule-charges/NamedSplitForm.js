import { SplitModes, SplitPreview, SplitProblem } from '../../../entities/split/SplitPreview';
import { TotalBar } from '../../../entities/split/TotalBar';
import { useSplit } from '../../../entities/split/hooks';
import { useWatch } from 'react-hook-form';
import { useFormat } from '../../../shared/i18n';
import { AmountField, Bound, Card, Footer, TextField, useFinish } from '../../../shared/ui';

/** A name and a total to split. The children say when it is charged. */
export function NamedSplitForm({ form, units, start, example, onSave, children }) {
  const { t } = useFormat();
  const finish = useFinish();
  const split = useSplit(units, useWatch({ control: form.control, name: 'total' }), {
    splitMode: 'equal',
    ...start,
  });
  return (
    <>
      <SplitPreview split={split}>
        <Card>
          <Bound
            form={form}
            name="name"
            as={TextField}
            label={t('activity.field.name')}
            placeholder={example}
          />
          <Bound form={form} name="total" as={AmountField} label={t('common.total')} />
          <SplitModes split={split} />
        </Card>
        <Card>{children}</Card>
      </SplitPreview>
      <Footer dirty={form.dirty || split.touched}>
        <SplitProblem split={split} />
        <TotalBar
          total={split.amount}
          title={t('common.save')}
          disabled={Boolean(split.problem)}
          onPress={form.submit((values) => onSave({ ...values, ...split.request }).then(finish))}
        />
      </Footer>
    </>
  );
}
