import { useNavigation } from '@react-navigation/native';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { useMeters } from '../../../entities/meter/hooks';
import { useUnitGroups } from '../../../entities/unit-group/hooks';
import { useItems } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import {
  Button,
  Line,
  Loaded,
  MenuSheet,
  Money,
  RowsCard,
  WaitingChip,
  useSheet,
} from '../../../shared/ui';

const LOOK = {
  rule: { icon: 'repeat', tone: 'purple' },
  meter: { icon: 'counter', tone: 'orange' },
  group: { icon: 'select-group', tone: 'teal' },
};
const FORMS = { rule: 'EditRule', meter: 'MeterReadings', group: 'UnitGroup' };

/** What units pay besides their dues, and the groups that it can be split over. */
export function AlsoBilled() {
  const f = useFormat();
  const { t } = f;
  const { navigate } = useNavigation();
  const [sheet, show] = useSheet();
  const mayEdit = useViewer().can('keepBooks');
  const [rules, meters] = [useItems(usePaths().rules()), useMeters()];
  const groups = useUnitGroups().data ?? [];
  const countOf = ({ unitIds }) => unitIds && t('units.count', { count: unitIds.length });
  const line = (kind, row, props) => (
    <Line
      key={row.id}
      {...LOOK[kind]}
      title={f.text(row.name)}
      below={row.waiting && <WaitingChip />}
      {...props}
    />
  );

  const ruleLine = (rule) =>
    line('rule', rule, {
      caption: f.facts(
        t(`recurring.frequency.${rule.frequency}`),
        f.text(groups.find(({ id }) => id === rule.groupId)?.name) || countOf(rule),
        rule.state === 'paused' && t('recurring.state.paused'),
      ),
      end: <Money bare value={rule.total} />,
      onPress: () => (rule.isNew ? navigate('Outbox') : navigate('Rule', { ruleId: rule.id })),
    });
  const meterLine = (meter) =>
    line('meter', meter, {
      caption: t('meters.readOn', { day: f.day(meter.readOn) }),
      onPress: () =>
        mayEdit ? navigate('MeterReadings', { name: meter.name }) : navigate('MeterBills'),
    });
  const groupLine = (group) =>
    line('group', group, {
      caption: countOf(group),
      onPress: mayEdit ? () => navigate('UnitGroup', { groupId: group.id }) : undefined,
    });

  const actions = Object.entries(FORMS).map(([kind, screen]) => ({
    ...LOOK[kind],
    title: t(`feePlan.new.${kind}`),
    caption: t(`feePlan.newHint.${kind}`),
    onPress: () => navigate(screen),
  }));
  const add = mayEdit && (
    <Button
      writes
      look="plain"
      title={t('feePlan.add')}
      onPress={() => show(MenuSheet, { title: t('feePlan.add'), actions })}
    />
  );
  function card() {
    const lines = [
      ...rules.data.filter(({ state }) => state !== 'stopped').map(ruleLine),
      ...meters.data.map(meterLine),
    ];
    return (
      <RowsCard title={t('feePlan.alsoBilled')} aside={add}>
        {lines}
        {lines.length === 0 && (
          <Line
            icon="repeat"
            tone="grey"
            title={t('feePlan.onlyDues')}
            caption={t('feePlan.onlyDuesHint')}
          />
        )}
      </RowsCard>
    );
  }
  return (
    <>
      <Loaded query={rules.data ? meters : rules}>{card}</Loaded>
      {groups.length > 0 && (
        <RowsCard title={t('feePlan.groups')}>{groups.map(groupLine)}</RowsCard>
      )}
      {sheet}
    </>
  );
}
