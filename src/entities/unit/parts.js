import { shownStatusOf } from '@sullam/ledger';
import { View } from 'react-native';
import { useFormat } from '../../shared/i18n';
import { radius, themed, useTextScale } from '../../shared/theme';
import { Chip, Line, SelectField, Text } from '../../shared/ui';
import { lookOf, ownBalanceOf, titleOf } from './status';

const SHORT_LABEL = 4;
const BADGE_WIDTH = 76;

function UnitBadge({ label }) {
  return (
    <View style={[useStyles().badge, { maxWidth: BADGE_WIDTH * useTextScale() }]}>
      <Text variant={label.length > SHORT_LABEL ? 'small' : 'heading'} weight="bold" align="center">
        {useFormat().label(label)}
      </Text>
    </View>
  );
}

/** A unit in a list: its label, then its owner or, without one, its name. */
export function UnitLine({ unit: { label = '', ownerName, archived } = {}, below, ...props }) {
  const f = useFormat();
  return (
    <Line
      lead={<UnitBadge label={label} />}
      title={f.text(ownerName) || f.unit(label)}
      below={
        <>
          {archived && <Chip icon="archive-outline" title={f.t('units.filter.archived')} />}
          {below}
        </>
      }
      {...props}
    />
  );
}

export function StatusChip({ unit }) {
  return <Chip {...lookOf(unit)} title={useFormat().t(`units.status.${shownStatusOf(unit)}`)} />;
}

export function BalanceWords({ unit }) {
  const f = useFormat();
  return (
    ownBalanceOf(unit) !== 0 && (
      <Text variant="label" align="end" tone={lookOf(unit).tone}>
        {f.balance(ownBalanceOf(unit))}
      </Text>
    )
  );
}

export function UnitField({ units, ...props }) {
  const f = useFormat();
  const byId = new Map(units.map((unit) => [unit.id, unit]));
  const describe = (id) => ({
    title: titleOf(f, byId.get(id)),
    caption: byId.get(id).archived ? f.t('units.filter.archived') : undefined,
    end: <BalanceWords unit={byId.get(id)} />,
  });
  return (
    <SelectField
      label={f.t('units.unit')}
      values={[...byId.keys()]}
      describe={describe}
      {...props}
      value={byId.has(props.value) ? props.value : null}
    />
  );
}

const useStyles = themed((colors) => ({
  badge: {
    justifyContent: 'center',
    minWidth: 42,
    minHeight: 42,
    paddingHorizontal: 4,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
}));
