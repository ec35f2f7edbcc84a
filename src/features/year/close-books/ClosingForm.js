import { useNavigation } from '@react-navigation/native';
import {
  addDays,
  closedThrough,
  closingSchema,
  firstDayOf,
  lastDayOf,
  openDayFrom,
  periodOf,
} from '@sullam/ledger';
import { useWatch } from 'react-hook-form';
import { useBuilding } from '../../../entities/building/hooks';
import { useReport } from '../../../entities/report/hooks';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import {
  Bound,
  Button,
  Card,
  DayField,
  Fact,
  Footer,
  Line,
  Notice,
  Page,
  RowsCard,
  Text,
  WaitingChip,
  askReason,
  useFinish,
  useLedgerForm,
} from '../../../shared/ui';
import { closeBooks, reopenBooks } from './api';
import { useYearToClose } from './hooks';

function State({ onReopened }) {
  const { t, day } = useFormat();
  const building = useBuilding();
  const through = closedThrough(building);
  const earlier = building.closings?.at(-2);
  async function reopen() {
    const reason = await askReason({
      title: t('closing.reopen'),
      message: earlier ? t('closing.reopensAfter', { day: day(earlier) }) : t('closing.reopensAll'),
      action: t('closing.reopenIt'),
    });
    if (!reason) return;
    await reopenBooks(building, reason);
    onReopened();
  }
  return (
    <Card gap="sm">
      <Line
        icon={through ? 'lock-outline' : 'lock-open-variant-outline'}
        tone={through ? 'blue' : 'grey'}
        title={through ? t('closing.closedThrough', { day: day(through) }) : t('closing.never')}
        below={building.waitingClosing && <WaitingChip />}
      />
      <Text tone="muted">{t('closing.hint')}</Text>
      {through && !building.waitingClosing && (
        <Button
          writes
          look="outline"
          icon="lock-open-variant-outline"
          title={t('closing.reopen')}
          onPress={reopen}
        />
      )}
    </Card>
  );
}

/** The figures that closing through the end of this month would freeze. */
function Frozen({ period }) {
  const { t, day, money } = useFormat();
  const report = useReport(period).data;
  return (
    report && (
      <RowsCard title={t('closing.figuresOn', { day: day(report.asOf) })}>
        <Fact name={t('home.fund')}>{money(report.closingBalance)}</Fact>
        <Fact name={t('home.arrears')}>{money(report.totalArrears)}</Fact>
        <Fact name={t('home.credit')}>{money(report.totalCredit)}</Fact>
      </RowsCard>
    )
  );
}

export function ClosingForm() {
  const { t, day } = useFormat();
  const { navigate } = useNavigation();
  const finish = useFinish();
  const building = useBuilding();
  const today = useToday();
  const [min, max] = [openDayFrom(building, building.openedOn), addDays(today, -1)];
  const likeliest = [useYearToClose()?.through, addDays(firstDayOf(periodOf(today)), -1), max];
  const form = useLedgerForm(closingSchema, {
    through: likeliest.find((one) => one >= min) ?? max,
  });
  const through = useWatch({ control: form.control, name: 'through' });
  const close = form.submit(async (closing) => {
    await closeBooks(building, closing);
    finish();
  });
  if (min > max || building.waitingClosing)
    return (
      <Page>
        <State onReopened={finish} />
      </Page>
    );
  return (
    <>
      <Page>
        <State onReopened={finish} />
        <Card>
          <Bound
            form={form}
            name="through"
            as={DayField}
            label={t('closing.through')}
            min={min}
            max={max}
          />
        </Card>
        {building.pendingCount > 0 && (
          <Notice
            tone="orange"
            action={{ title: t('common.open'), onPress: () => navigate('PaymentReview') }}
          >
            {t('closing.reviewFirst')}
          </Notice>
        )}
        {through === lastDayOf(periodOf(through)) && <Frozen period={periodOf(through)} />}
      </Page>
      <Footer>
        <Button
          writes
          icon="lock-outline"
          title={t('closing.closeThrough', { day: day(through) })}
          onPress={close}
        />
      </Footer>
    </>
  );
}
