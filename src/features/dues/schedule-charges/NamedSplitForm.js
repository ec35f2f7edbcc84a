import { EditActions } from '../../../entities/change/EditFooter';
import { SplitModes, SplitPreview, SplitProblem } from '../../../entities/split/SplitPreview';
import { TotalBar } from '../../../entities/split/TotalBar';
import { useSplit } from '../../../entities/split/hooks';
import { useWatch } from 'react-hook-form';
import { useFormat } from '../../../shared/i18n';
import { AmountField, Bound, Card, Footer, TextField } from '../../../shared/ui';

/** A name and a total to split. The children say when it is charged. `saveWith(split)` gives the action. */
export function NamedSplitForm({ form, units, start, example, saveWith, children }) {
  const { t } = useFormat();
  const split = useSplit(units, useWatch({ control: form.control, name: 'total' }), {
    splitMode: 'equal',
    ...start,
  });
  const save = { disabled: Boolean(split.problem), onPress: saveWith(split) };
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
        {form.conflicts ? (
          <EditActions form={form} onTheirs={split.take} {...save} />
        ) : (
          <TotalBar split={split} total={split.amount} title={t('common.save')} {...save} />
        )}
      </Footer>
    </>
  );
}
