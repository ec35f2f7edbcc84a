import { useNavigation } from '@react-navigation/native';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { AutoDuesSwitch } from '../../../entities/fee-plan/AutoDuesSwitch';
import { useItems } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { Button, Line, Loaded, Money, Page, RowsCard, WaitingChip } from '../../../shared/ui';
import { ruleState } from './RuleFacts';

function Section({ query, look, title, hint, add, lineOf }) {
  const { text } = useFormat();
  const { navigate } = useNavigation();
  const mayAdd = useViewer().can('keepBooks');
  const unsent = { onPress: () => navigate('Outbox') };
  const line = (row) => (
    <Line
      key={row.id}
      {...look}
      title={text(row.name)}
      end={<Money bare value={row.total} />}
      below={row.waiting && <WaitingChip />}
      {...(row.isNew ? unsent : lineOf(row))}
    />
  );
  return (
    <Loaded query={query}>
      {(rows) => (
        <RowsCard
          title={title}
          aside={mayAdd && <Button writes look="plain" icon="plus" {...add} />}
        >
          {rows.map(line)}
          {rows.length === 0 && <Line icon={look.icon} tone="grey" {...hint} />}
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
  const rules = useItems(paths.rules());
  return (
    <Page>
      <AutoDuesSwitch />
      <Section
        query={rules}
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
