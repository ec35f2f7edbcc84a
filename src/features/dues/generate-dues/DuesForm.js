import { SPLIT_MODES } from '@sullam/ledger';
import { SplitModes, SplitPreview, SplitProblem } from '../../../entities/split/SplitPreview';
import { TotalBar } from '../../../entities/split/TotalBar';
import { DueDayField } from '../../../entities/unit/day-fields';
import { useFormat } from '../../../shared/i18n';
import {
  AmountField,
  Bound,
  Card,
  Columns,
  Footer,
  MonthRail,
  Notice,
  SwitchLine,
} from '../../../shared/ui';
import { BilledMonth } from './BilledMonth';
import { useDuesForm } from './hooks';

const MODES = ['fixed', ...SPLIT_MODES];

export function DuesForm({ units, start }) {
  const f = useFormat();
  const { t } = f;
  const dues = useDuesForm(units, start);
  const { form, split, billing, period, periods, missed } = dues;
  // The run being saved must not turn its own form into "already billed".
  const saving = form.formState.isSubmitting;
  const isOwn = start.id && period >= start.period && period <= (start.through ?? start.period);
  const isWaiting = !saving && !isOwn && billing.waiting.includes(period);
  const rail = (
    <MonthRail
      value={period}
      onChange={dues.choosePeriod}
      noteOf={(month) => billing.billed.includes(month) && t('dues.billed')}
    />
  );

  if (!saving && billing.billed.includes(period))
    return <BilledMonth key={period} period={period} units={split.units} rail={rail} />;
  return (
    <>
      <SplitPreview split={split}>
        {rail}
        {isWaiting && <Notice icon="cloud-upload-outline">{t('dues.alreadyWaiting')}</Notice>}
        <Card gap="sm">
          <SplitModes split={split} modes={MODES} />
          <Columns least={130}>
            <Bound
              form={form}
              name="amount"
              as={AmountField}
              label={t(split.mode === 'fixed' ? 'dues.perUnit' : 'common.total')}
            />
            <Bound form={form} name="dueDate" as={DueDayField} />
          </Columns>
          {missed.length > 1 && (
            <SwitchLine
              title={t('dues.catchUp')}
              caption={f.months(missed)}
              value={dues.catchUp}
              onChange={dues.setCatchUp}
            />
          )}
        </Card>
      </SplitPreview>
      <Footer dirty={form.dirty || split.touched}>
        <SplitProblem split={split} />
        <TotalBar
          total={split.total * periods.length}
          title={
            periods.length > 1
              ? t('dues.generateMonths', { count: periods.length })
              : t('dues.generate', { month: f.monthName(period) })
          }
          disabled={isWaiting || Boolean(split.problem)}
          onPress={dues.generate}
        />
      </Footer>
    </>
  );
}
