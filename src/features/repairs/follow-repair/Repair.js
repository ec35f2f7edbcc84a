import { useNavigation } from '@react-navigation/native';
import { countBy, uniq } from 'es-toolkit';
import { useState } from 'react';
import { useViewer } from '../../../entities/building/hooks';
import { VoidedNotice } from '../../../entities/correction/VoidedNotice';
import { newestFirst } from '../../../entities/expense/hooks';
import { ExpenseLine } from '../../../entities/expense/parts';
import { useUnitsById } from '../../../entities/unit/hooks';
import { useFormat } from '../../../shared/i18n';
import {
  Button,
  Caption,
  CardSlice,
  Filters,
  Heading,
  Line,
  List,
  Notice,
  Row,
  RowsCard,
  WaitingChip,
} from '../../../shared/ui';
import { InstalmentLine, MOST_BESIDE } from './InstalmentLine';
import { RepairTotals } from './RepairTotals';
import { STANDINGS, standingIn } from './wording';

// So that what was paid out stays within reach below them.
const FIRST_UNITS = 4;

function PaidOut({ repair: { id: collectionId, expenses, finishedOn, voidReason } }) {
  const { t } = useFormat();
  const { navigate } = useNavigation();
  const add = useViewer().can('keepBooks') && !finishedOn && !voidReason && (
    <Button
      writes
      look="plain"
      title={t('expenses.add.expense')}
      onPress={() => navigate('RecordExpense', { collectionId })}
    />
  );
  return (
    <RowsCard title={t('repairs.paidOut')} aside={add}>
      {newestFirst(expenses).map((expense) => (
        <ExpenseLine key={expense.id} expense={expense} />
      ))}
      {expenses.length === 0 && (
        <Line icon="receipt-text-outline" tone="grey" title={t('repairs.nothingSpent')} />
      )}
    </RowsCard>
  );
}

function dueDayWords(f, units) {
  const days = uniq(units.flatMap(({ instalments }) => instalments.map(({ dueDate }) => dueDate)))
    .sort()
    .map(f.day);
  return days.length > MOST_BESIDE
    ? f.t('common.range', { from: days[0], to: days.at(-1) })
    : f.facts(...days);
}

export function Repair({ repair }) {
  const f = useFormat();
  const { t } = f;
  const { can } = useViewer();
  const { navigate } = useNavigation();
  const unitOf = useUnitsById();
  const [chosen, setFilter] = useState('all');
  const [showsAll, setShowsAll] = useState(false);
  const { units, finishedOn, voidReason } = repair;
  const counts = { all: units.length, ...countBy(units, standingIn) };
  const filter = counts[chosen] ? chosen : 'all';
  const matching = units.filter((share) => ['all', standingIn(share)].includes(filter));
  const isCut = !showsAll && filter === 'all' && matching.length > FIRST_UNITS + 1;
  const filters = ['all', ...STANDINGS]
    .filter((value) => counts[value])
    .map((value) => ({
      value,
      title: `${t(`repairs.standing.${value}`)} ${f.digits(counts[value])}`,
    }));

  const header = (
    <>
      {repair.waiting && <WaitingChip />}
      {voidReason && <VoidedNotice reason={voidReason} />}
      {finishedOn && !voidReason && (
        <Notice tone="green">{t('repairs.finishedOn', { day: f.day(finishedOn) })}</Notice>
      )}
      <RepairTotals repair={repair} />
      {can('readBooks') && units.length > 0 && (
        <Filters options={filters} value={filter} onChange={setFilter} />
      )}
      {units.length > 0 && (
        <Row spread wrap gap="none">
          <Heading>{t(can('readBooks') ? 'repairs.instalments' : 'repairs.yourShare')}</Heading>
          <Caption>{dueDayWords(f, units)}</Caption>
        </Row>
      )}
    </>
  );
  const footer = (
    <>
      {isCut && (
        <Button
          look="outline"
          title={t('repairs.allUnits', { number: units.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {can('seeExpenses') && <PaidOut repair={repair} />}
    </>
  );
  const line = ({ unitId, ...share }, place) => (
    <CardSlice {...place}>
      <InstalmentLine
        share={share}
        waitingAmount={unitOf[unitId]?.waitingAmount}
        onPress={() => navigate('Unit', { unitId })}
      />
    </CardSlice>
  );
  return (
    <List
      header={header}
      items={isCut ? matching.slice(0, FIRST_UNITS) : matching}
      keyOf={({ unitId }) => unitId}
      renderItem={line}
      footer={footer}
    />
  );
}
