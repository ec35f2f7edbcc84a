import { useNavigation } from '@react-navigation/native';
import { monthAsSeen } from '@sullam/ledger';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { VoidButton } from '../../../entities/correction/VoidButton';
import { DebtorList } from '../../../entities/unit/DebtorList';
import { useUnitsById } from '../../../entities/unit/hooks';
import { namesOf } from '../../../entities/unit/names';
import { useFormat } from '../../../shared/i18n';
import { Button, Columns, Footer, WaitingChip } from '../../../shared/ui';

/** What a void takes with it that generating the month again will not bring back. */
function lossesOf(f, charges, unitsById) {
  const unitsWhere = (test) =>
    charges.filter(test).flatMap(({ unitId }) => unitsById[unitId] ?? []);
  const losses = [
    ['dues.dropsWaivers', unitsWhere(({ waived }) => waived > 0)],
    ['dues.dropsArchived', unitsWhere(({ unitId }) => unitsById[unitId]?.archived)],
  ]
    .filter(([, units]) => units.length > 0)
    .map(([key, units]) => f.t(key, { units: namesOf(f, units) }));
  return losses.length > 0 && [...losses, f.t('dues.correctInstead')].join(' ');
}

function Actions({ month }) {
  const f = useFormat();
  const { navigate } = useNavigation();
  const unitsById = useUnitsById();
  const { period, months } = month;
  const path = usePaths().dues(period);
  const leadTo = (screen, key, params) => ({
    writes: true,
    title: f.t(key),
    onPress: () => navigate(screen, { period, ...params }),
  });
  if (month.locked) return <WaitingChip />;
  if (month.voidReason)
    return <Button {...leadTo('Dues', 'dues.generateAgain', { again: true })} />;
  return (
    <>
      {month.missing.length > 0 && <Button {...leadTo('Dues', 'dues.billMissing')} />}
      <Columns least={130} gap="sm">
        <Button look="tinted" icon="pencil-outline" {...leadTo('CorrectDues', 'dues.correct')} />
        <VoidButton
          what="dues"
          path={path}
          about={{ period, months, amount: month.expected }}
          seen={monthAsSeen(month)}
          warning={lossesOf(f, month.charges, unitsById)}
          title={f.t('dues.void')}
        />
      </Columns>
    </>
  );
}

export function DuesMonth({ month }) {
  return (
    <>
      <DebtorList billing={month} />
      {useViewer().can('keepBooks') && (
        <Footer>
          <Actions month={month} />
        </Footer>
      )}
    </>
  );
}
