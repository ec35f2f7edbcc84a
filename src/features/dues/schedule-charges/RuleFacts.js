import { useNavigation } from '@react-navigation/native';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import {
  Button,
  Caption,
  CardSlice,
  Columns,
  Fact,
  Footer,
  Heading,
  Line,
  List,
  Money,
  Notice,
  RowsCard,
  WaitingChip,
  confirm,
} from '../../../shared/ui';
import { moveRule } from './api';

/** A rule that is being resumed has no next day until the server has worked it out. */
export const ruleState = (f, { state, nextDate, saved }) =>
  state === 'active' && saved && !saved.active
    ? f.t('outbox.waiting')
    : f.t(`recurring.state.${state}`, { day: nextDate && f.day(nextDate) });

function RuleButtons({ rule }) {
  const { t } = useFormat();
  const { navigate } = useNavigation();
  const paths = usePaths();
  const toggle = rule.active ? 'pause' : 'resume';
  async function stop() {
    if (
      await confirm({
        title: t('recurring.move.stop'),
        message: t('recurring.stopMessage'),
        action: t('recurring.move.stop'),
        danger: true,
      })
    )
      await moveRule(paths, rule, 'stop');
  }
  return (
    <Columns least={88} gap="xs">
      <Button
        writes
        title={t('common.edit')}
        onPress={() => navigate('EditRule', { ruleId: rule.id })}
      />
      <Button
        writes
        look="tinted"
        title={t(`recurring.move.${toggle}`)}
        onPress={() => moveRule(paths, rule, toggle)}
      />
      <Button writes look="danger" title={t('recurring.move.stop')} onPress={stop} />
    </Columns>
  );
}

export function RuleFacts({ rule }) {
  const f = useFormat();
  const { t } = f;
  const { can } = useViewer();
  const header = (
    <>
      {rule.pauseCause && (
        <Notice tone="red">
          {t('recurring.pausedFor', { cause: f.error({ code: rule.pauseCause }) })}
        </Notice>
      )}
      {rule.waiting && <WaitingChip />}
      <RowsCard>
        <Fact name={t(`recurring.frequency.${rule.frequency}`)}>
          <Money value={rule.total} variant="title" />
        </Fact>
        <Fact name={t('recurring.status')}>{ruleState(f, rule)}</Fact>
        <Fact name={t('split.how')}>
          {f.facts(
            t(`split.mode.${rule.splitMode}`),
            rule.unitIds && t('units.count', { count: rule.unitIds.length }),
            rule.ownersPay && t('activity.field.ownersPay'),
          )}
        </Fact>
        <Fact name={t('recurring.starts')}>{f.day(rule.startDate)}</Fact>
        <Fact name={t('activity.field.endDate')}>
          {rule.endDate ? f.day(rule.endDate) : t('recurring.noEnd')}
        </Fact>
      </RowsCard>
      {rule.history && <Heading>{t('recurring.history')}</Heading>}
    </>
  );
  const line = ({ dueDate, count, amount }, place) => (
    <CardSlice {...place}>
      <Line
        icon="calendar-check-outline"
        title={f.day(dueDate)}
        caption={t('units.count', { count })}
        end={<Money bare value={amount} />}
      />
    </CardSlice>
  );
  return (
    <>
      <List
        header={header}
        items={rule.history ?? []}
        keyOf={(run) => run.dueDate}
        empty={rule.history && <Caption>{t('units.caption.nothingBilled')}</Caption>}
        renderItem={line}
      />
      {can('keepBooks') && rule.state !== 'stopped' && (
        <Footer>
          <RuleButtons rule={rule} />
        </Footer>
      )}
    </>
  );
}
