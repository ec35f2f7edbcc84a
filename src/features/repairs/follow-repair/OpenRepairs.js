import { useNavigation } from '@react-navigation/native';
import { monthsAfter } from '@sullam/ledger';
import { useRepairs } from '../../../entities/expense/hooks';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Line, RowsCard } from '../../../shared/ui';

const MOST = 3;
const MONTHS_AFTER_LAST_INSTALMENT = 6;

/** One that nobody finishes must not stay on Home for ever. */
const shownUntil = ({ finishedOn, dueDate, instalments, everyMonths }) =>
  finishedOn
    ? monthsAfter(finishedOn, 1)
    : monthsAfter(dueDate, (instalments - 1) * everyMonths + MONTHS_AFTER_LAST_INSTALMENT);

/** For Home: the latest repairs that are under way, or were finished lately. */
export function OpenRepairs() {
  const f = useFormat();
  const { navigate } = useNavigation();
  const today = useToday();
  const repairs = useRepairs().filter((repair) => !repair.isNew && today <= shownUntil(repair));
  const line = ({ id, name, total, finishedOn }) => (
    <Line
      key={id}
      icon="hammer-wrench"
      tone="pink"
      title={f.text(name)}
      caption={f.facts(
        finishedOn
          ? f.t('repairs.finishedOn', { day: f.day(finishedOn) })
          : f.t('repairs.underWay'),
        total && f.money(total),
      )}
      onPress={() => navigate('Collection', { collectionId: id })}
    />
  );
  return repairs.length > 0 && <RowsCard>{repairs.slice(0, MOST).map(line)}</RowsCard>;
}
