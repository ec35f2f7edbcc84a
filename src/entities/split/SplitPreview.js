import { useNavigation } from '@react-navigation/native';
import { SPLIT_MODES } from '@sullam/ledger';
import { useFormat } from '../../shared/i18n';
import { Button, Choices, Heading, List, Notice, Row, Tick } from '../../shared/ui';
import { ShareLine } from './ShareLine';

const NAMED_AT_MOST = 6;
const NO_UNITS = [];

export function SplitModes({ split, modes = SPLIT_MODES }) {
  const { t } = useFormat();
  return (
    <Choices
      label={t('split.how')}
      options={modes.map((value) => ({ value, title: t(`split.mode.${value}`) }))}
      value={split.mode}
      onChange={split.setMode}
    />
  );
}

/** Why the split cannot be saved. It belongs beside the button that it disables. */
export function SplitProblem({ split: { problem, amount, mode } }) {
  const f = useFormat();
  const navigation = useNavigation();
  if (!problem) return null;
  if (problem.code === 'nothing_to_weigh') {
    const action = {
      title: f.t('split.editUnits'),
      onPress: () => navigation.navigate('UnitDirectory'),
    };
    return (
      <Notice tone="red" action={action}>
        {f.t(`split.nothingToWeigh.${mode}`)}
      </Notice>
    );
  }
  if (problem.code !== 'custom_mismatch') return <Notice tone="red">{f.error(problem)}</Notice>;
  const { entered } = problem.details;
  const figures = {
    entered: f.amount(entered),
    total: f.amount(amount),
    gap: f.money(Math.abs(amount - entered)),
  };
  return (
    <Notice tone="red">{f.t(entered < amount ? 'split.short' : 'split.over', figures)}</Notice>
  );
}

function PreviewHead({ split }) {
  const f = useFormat();
  const zero = new Set(
    split.shares?.filter(({ amount }) => amount === 0).map(({ unitId }) => unitId),
  );
  const free = split.units.filter(({ id }) => zero.has(id));
  const names =
    free.length > NAMED_AT_MOST
      ? f.t('units.count', { count: free.length })
      : f.list(free.map(({ label }) => f.unit(label)));
  return (
    <>
      {free.length > 0 && (
        <Notice tone="orange">{f.t('split.payNothing', { units: names })}</Notice>
      )}
      <Row spread>
        <Heading>{f.t('split.preview')}</Heading>
        <Button
          look="plain"
          title={f.t(split.plan.unitIds ? 'common.selectAll' : 'common.selectNone')}
          onPress={split.toggleAll}
        />
      </Row>
    </>
  );
}

function PreviewLine({ split, unit, place }) {
  const f = useFormat();
  const { id } = unit;
  const included = !split.leftOut.includes(id);
  const typed = {
    fixed: split.overrides[id] ?? (split.amount || 0),
    custom: split.customAmounts[id] ?? 0,
  }[split.mode];
  const weight = { area: unit.areaM2 ?? 0, shares: unit.shares ?? 0 }[split.mode];
  return (
    <ShareLine
      unit={unit}
      place={place}
      note={weight !== undefined && f.t(`units.${split.mode}`, { number: f.number(weight) })}
      amount={included ? (typed ?? split.previewed?.[id] ?? 0) : null}
      onAmount={included && typed !== undefined && ((amount) => split.setAmount(id, amount))}
      lead={<Tick checked={included} />}
      role="checkbox"
      aria-checked={included}
      onPress={() => split.toggle(id)}
    />
  );
}

/** A form (the children) above each unit's share. While `hidden`, it is the form alone. */
export function SplitPreview({ split, hidden, children }) {
  const header = (
    <>
      {children}
      {!hidden && <PreviewHead split={split} />}
    </>
  );
  return (
    <List
      still
      header={header}
      items={hidden ? NO_UNITS : split.units}
      renderItem={(unit, place) => <PreviewLine split={split} unit={unit} place={place} />}
    />
  );
}
