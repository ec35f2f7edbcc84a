import { useNavigation } from '@react-navigation/native';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { useItems } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { useWaiting } from '../../../shared/outbox/hooks';
import {
  Button,
  Line,
  Loaded,
  Money,
  Page,
  RowsCard,
  SwitchLine,
  WaitingChip,
} from '../../../shared/ui';
import { switchAutoDues } from './api';
import { ruleState } from './RuleFacts';

const [RULES, COLLECTIONS, AUTO_DUES] = [['rule'], ['collection'], ['autoDues']];

function Section({ query, kinds, look, title, hint, add, lineOf }) {
  const { text } = useFormat();
  const waiting = useWaiting(kinds, query).filter(
    ({ body }) => body?.id && !query.data?.some(({ id }) => id === body.id),
  );
  const line = (row, props) => (
    <Line
      key={row.id}
      {...look}
      title={text(row.name)}
      end={<Money bare value={row.total} />}
      {...props}
    />
  );
  return (
    <Loaded query={query}>
      {(rows) => (
        <RowsCard title={title} aside={<Button writes look="plain" icon="plus" {...add} />}>
          {waiting.map(({ body }) => line(body, { below: <WaitingChip /> }))}
          {rows.map((row) => line(row, lineOf(row)))}
          {rows.length + waiting.length === 0 && <Line icon={look.icon} tone="grey" {...hint} />}
        </RowsCard>
      )}
    </Loaded>
  );
}

export function Schedules() {
  const f = useFormat();
  const { t } = f;
  const { navigate } = useNavigation();
  const paths = usePaths();
  const { autoDuesFrom } = useBuilding();
  const rules = useItems(paths.rules());
  const queued = useWaiting(AUTO_DUES, rules).at(-1);
  return (
    <Page>
      <RowsCard>
        <SwitchLine
          writes
          icon="calendar-sync-outline"
          title={t('recurring.autoDues')}
          caption={
            autoDuesFrom
              ? t('recurring.autoDuesNext', { month: f.month(autoDuesFrom) })
              : t('recurring.autoDuesHint')
          }
          below={queued && !queued.sentAt && <WaitingChip />}
          value={queued?.body.enabled ?? Boolean(autoDuesFrom)}
          onChange={(enabled) => switchAutoDues(paths, enabled)}
        />
      </RowsCard>
      <Section
        query={rules}
        kinds={RULES}
        look={{ icon: 'repeat', tone: 'purple' }}
        title={t('recurring.rules')}
        hint={{ title: t('recurring.noRules'), caption: t('recurring.noRulesHint') }}
        add={{ title: t('recurring.newRule'), onPress: () => navigate('EditRule') }}
        lineOf={(rule) => ({
          caption: f.facts(t(`recurring.frequency.${rule.frequency}`), ruleState(f, rule)),
          onPress: () => navigate('Rule', { ruleId: rule.id }),
        })}
      />
      <Section
        query={useItems(paths.collections())}
        kinds={COLLECTIONS}
        look={{ icon: 'hammer-wrench', tone: 'pink' }}
        title={t('recurring.collections')}
        hint={{ title: t('recurring.noCollections'), caption: t('recurring.noCollectionsHint') }}
        add={{ title: t('recurring.newCollection'), onPress: () => navigate('NewCollection') }}
        lineOf={({ id, instalments, dueDate, voidReason }) => ({
          struck: Boolean(voidReason),
          caption: f.facts(t('recurring.inInstalments', { count: instalments }), f.day(dueDate)),
          onPress: () => navigate('Collection', { collectionId: id }),
        })}
      />
    </Page>
  );
}
