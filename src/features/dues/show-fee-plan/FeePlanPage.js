import { useNavigation } from '@react-navigation/native';
import { cycleOf, periodOf } from '@sullam/ledger';
import { useBilling, useViewer } from '../../../entities/building/hooks';
import { AutoDuesSwitch } from '../../../entities/fee-plan/AutoDuesSwitch';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Blank, Button, Columns, Footer, Notice, Page } from '../../../shared/ui';
import { AlsoBilled } from './AlsoBilled';
import { FeeCard } from './FeeCard';
import { WhoPaysWhat } from './WhoPaysWhat';

/** The children are remarks on what is not billed. */
export function FeePlanPage({ feePlan, units, children }) {
  const f = useFormat();
  const { t } = f;
  const { navigate } = useNavigation();
  const mayEdit = useViewer().can('keepBooks');
  const { history, types, next: outlook } = feePlan;
  const { next } = useBilling();
  const plan = cycleOf(history, periodOf(useToday())).plan ?? history[0];
  const changeFee = { writes: true, onPress: () => navigate('ChangeFee') };
  if (!plan)
    return (
      <Page>
        <Blank icon="tune-variant" title={t('feePlan.none')} message={t('feePlan.noneHint')}>
          {mayEdit && <Button title={t('feePlan.set')} {...changeFee} />}
        </Blank>
        <AlsoBilled />
      </Page>
    );
  return (
    <>
      <Page>
        <FeeCard feePlan={feePlan} plan={plan} units={units} />
        {children}
        <WhoPaysWhat plan={plan} types={types} units={units} />
        <AlsoBilled />
        {outlook.period === next.period && outlook.count > 0 && (
          <Notice icon="calendar-arrow-right">
            {t('feePlan.next', {
              month: f.cycle(outlook),
              count: outlook.count,
              day: f.day(outlook.dueDate),
            })}
          </Notice>
        )}
        <AutoDuesSwitch />
      </Page>
      {mayEdit && (
        <Footer>
          <Columns least={130} gap="sm">
            <Button
              writes
              look="tinted"
              title={
                next.months > 1
                  ? t('feePlan.billNext')
                  : t('feePlan.billNow', { month: f.cycleName(next) })
              }
              onPress={() => navigate('Dues', {}, { pop: true })}
            />
            <Button title={t('feePlan.change')} {...changeFee} />
          </Columns>
        </Footer>
      )}
    </>
  );
}
