import { useNavigation } from '@react-navigation/native';
import { SPLIT_MODES } from '@sullam/ledger';
import { useFormat } from '../../shared/i18n';
import { Choices, List, Notice, Tick } from '../../shared/ui';
import { OwnersPaySwitch } from '../unit/OwnersPaySwitch';
import { PreviewHead } from './PreviewHead';
import { ShareLine } from './ShareLine';

const NO_UNITS = [];

/** How the amount is shared: among the units, and between their owners and tenants. */
export function SplitModes({ split, modes = SPLIT_MODES }) {
  const { t } = useFormat();
  return (
    <>
      <Choices
        label={t('split.how')}
        options={modes.map((value) => ({ value, title: t(`split.mode.${value}`) }))}
        value={split.mode}
        onChange={split.setMode}
      />
      {split.setOwnersPay && (
        <OwnersPaySwitch value={split.ownersPay} onChange={split.setOwnersPay} />
      )}
    </>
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

function PreviewLine({ split, unit, place, before }) {
  const f = useFormat();
  const { id } = unit;
  const included = !split.leftOut.includes(id);
  const weight = { area: unit.areaM2 ?? 0, shares: unit.shares ?? 0 }[split.mode];
  return (
    <ShareLine
      unit={unit}
      place={place}
      note={f.facts(
        f.text(unit.typeName),
        weight !== undefined && f.t(`units.${split.mode}`, { number: f.number(weight) }),
      )}
      was={before && (before[id] ?? 0)}
      amount={included ? split.amountOf(id) : null}
      onAmount={included && split.setAmount && ((amount) => split.setAmount(id, amount))}
      onReset={split.reset && split.isUnusual(id) && (() => split.reset(id))}
      lead={<Tick checked={included} />}
      role="checkbox"
      aria-checked={included}
      onPress={() => split.toggle(id)}
    />
  );
}

/**
 * A form (the children) above each unit's share, beside what it was `before` if that is given.
 * While `hidden`, it is the form alone.
 */
export function SplitPreview({ split, before, hidden, children }) {
  const header = (
    <>
      {children}
      {!hidden && <PreviewHead split={split} compares={Boolean(before)} />}
    </>
  );
  return (
    <List
      still
      header={header}
      items={hidden ? NO_UNITS : split.units}
      renderItem={(unit, place) => (
        <PreviewLine split={split} unit={unit} place={place} before={before} />
      )}
    />
  );
}
