import { FeeFields, FixedFeesQuestion, LastingChoice } from '../../../entities/fee-plan/FeeFields';
import { SplitPreview, SplitProblem } from '../../../entities/split/SplitPreview';
import { TotalBar } from '../../../entities/split/TotalBar';
import { DueDayField } from '../../../entities/unit/day-fields';
import { useFormat } from '../../../shared/i18n';
import { Bound, Card, Footer, Notice, TextField } from '../../../shared/ui';
import { useCorrection } from './hooks';

export function CorrectionForm({ units, feePlan, month }) {
  const f = useFormat();
  const { t } = f;
  const correction = useCorrection(units, feePlan.history, month);
  const { form, fees, was, total } = correction;
  const wasDue = t('split.was', { amount: f.day(correction.month.dueDate) });
  return (
    <>
      <SplitPreview split={fees} before={correction.before}>
        <Card gap="sm">
          <FeeFields fees={fees}>
            <Bound
              form={form}
              name="dueDate"
              as={DueDayField}
              hint={form.formState.dirtyFields.dueDate && wasDue}
            />
          </FeeFields>
          <Bound
            form={form}
            name="reason"
            as={TextField}
            label={t('common.reason')}
            hint={t('dues.whatStays')}
          />
        </Card>
        <FixedFeesQuestion fees={fees} />
      </SplitPreview>
      <Footer dirty={form.dirty || fees.touched}>
        <SplitProblem split={fees} />
        {form.formState.errors.reason && <Notice tone="red">{t('dues.giveReason')}</Notice>}
        {correction.canLast && !fees.problem && (
          <LastingChoice
            cycle={month}
            value={correction.fromNowOn}
            onChange={correction.setLasts}
          />
        )}
        <TotalBar
          total={total}
          caption={total === was ? undefined : t('split.was', { amount: f.amount(was) })}
          title={t('dues.saveCorrection')}
          disabled={Boolean(fees.problem) || !correction.hasChanges}
          onPress={correction.save}
        />
      </Footer>
    </>
  );
}
