import { useNavigation } from '@react-navigation/native';
import { billableUnits, timesFactor } from '@sullam/ledger';
import { groupBy, partition } from 'es-toolkit';
import { useViewer } from '../../../entities/building/hooks';
import { feesOf } from '../../../entities/fee-plan/terms';
import { factorWords } from '../../../entities/fee-plan/wording';
import { namesOf } from '../../../entities/unit/names';
import { useFormat } from '../../../shared/i18n';
import { Button, Line, Money, Notice, RowsCard, Text, WaitingChip } from '../../../shared/ui';

function lookOf(factor) {
  if (factor === 0) return { icon: 'cancel', tone: 'grey' };
  if (factor < 1) return { icon: 'door-closed-lock', tone: 'grey' };
  return factor > 1 ? { icon: 'storefront-outline', tone: 'purple' } : { icon: 'home-outline' };
}

function Amounts({ amounts }) {
  const f = useFormat();
  if (amounts.length === 0) return null;
  const [least, most] = [Math.min(...amounts), Math.max(...amounts)];
  if (least === most) return <Money bare value={most} />;
  return (
    <Text variant="label" weight="bold" align="end">
      {f.t('common.range', { from: f.amount(least), to: f.amount(most) })}
    </Text>
  );
}

export function WhoPaysWhat({ plan, types, units }) {
  const f = useFormat();
  const { t } = f;
  const { navigate } = useNavigation();
  const mayEdit = useViewer().can('keepBooks');
  const opens = (...route) => mayEdit && { onPress: () => navigate(...route) };
  const { previewed, total, problem } = feesOf(units, plan);
  const [fixed, usual] = partition(billableUnits(units), ({ id }) => id in plan.fixedFees);
  const plain = usual.filter(({ typeName }) => !typeName);
  const count = (some) => t('units.count', { count: some.length });
  function amountsOf(some, type) {
    if (type && plan.amountPerUnit) return [timesFactor(plan.amountPerUnit, type)];
    return previewed ? some.map(({ id }) => previewed[id] ?? 0) : [];
  }

  function typeLine(type) {
    const own = usual.filter(({ typeId }) => typeId === type.id);
    return (
      <Line
        key={type.id}
        {...lookOf(type.factor)}
        title={f.text(type.name)}
        caption={f.facts(count(own), plan.splitMode !== 'custom' && factorWords(f, type.factor))}
        below={type.waiting && <WaitingChip />}
        end={<Amounts amounts={amountsOf(own, type)} />}
        {...opens('UnitType', { typeId: type.id })}
      />
    );
  }
  const fixedLine = ([amount, own]) => (
    <Line
      key={amount}
      icon="pin-outline"
      tone="orange"
      title={t(Number(amount) > 0 ? 'feePlan.fixedFee' : 'split.leftOut')}
      caption={namesOf(f, own)}
      end={<Money bare value={Number(amount)} />}
      {...opens('ChangeFee')}
    />
  );
  return (
    <>
      <RowsCard
        title={t('feePlan.whoPays')}
        aside={
          mayEdit && (
            <Button writes look="plain" title={t('feePlan.addType')} {...opens('UnitType')} />
          )
        }
      >
        {plain.length > 0 && (
          <Line
            {...lookOf(1)}
            title={t('feePlan.plainUnit')}
            caption={f.facts(count(plain), plan.splitMode && t(`split.mode.${plan.splitMode}`))}
            end={<Amounts amounts={amountsOf(plain)} />}
          />
        )}
        {types.map(typeLine)}
        {Object.entries(groupBy(fixed, ({ id }) => plan.fixedFees[id])).map(fixedLine)}
        {previewed && (
          <Line
            dense
            title={t(`feePlan.each.${plan.cycleMonths}`)}
            end={<Money value={total} variant="heading" />}
          />
        )}
      </RowsCard>
      {problem && <Notice tone="red">{f.error(problem)}</Notice>}
    </>
  );
}
