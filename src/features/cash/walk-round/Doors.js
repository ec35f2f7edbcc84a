import {
  accountOf,
  amountToSettle,
  isListed,
  othersOwe,
  sumOf,
  unitSearchFor,
  usualPayerOf,
} from '@sullam/ledger';
import { useState } from 'react';
import { StatusChip, UnitLine } from '../../../entities/unit/parts';
import { captionOf } from '../../../entities/unit/status';
import { useUnits } from '../../../entities/unit/hooks';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import {
  Blank,
  Caption,
  CardSlice,
  List,
  Loaded,
  Money,
  NoMatches,
  SearchBox,
  Segments,
  WaitingChip,
} from '../../../shared/ui';

const SEARCH_FROM = 12;

const askedOf = (account) => amountToSettle(account, account.onItsWay);

/** Whoever lives there is asked only for what is theirs. */
function Door({ unit, onPress }) {
  const f = useFormat();
  const today = useToday();
  const occupant = accountOf(unit, usualPayerOf(unit), today);
  const asked = askedOf(occupant);
  const others = othersOwe(unit, occupant, today);
  const isWaiting = unit.waitingAmount > 0;
  const owed = asked > 0 && (
    <Money bare variant="heading" value={asked} tone={occupant.balance < 0 ? 'red' : 'text'} />
  );
  return (
    <UnitLine
      writes
      unit={{ ...unit, ownerName: occupant.name }}
      caption={f.facts(
        !isWaiting && captionOf(f, occupant),
        others > 0 && f.t('cash.round.othersOwe', { amount: f.amount(others) }),
      )}
      below={isWaiting && <WaitingChip amount={unit.waitingAmount} />}
      end={owed || (!isWaiting && <StatusChip unit={occupant} />)}
      onPress={onPress}
    />
  );
}

/** The doors to knock on, in the building's order. One that has just paid stays until that is in the books. */
export function Doors({ onCollect }) {
  const { t, money } = useFormat();
  const query = useUnits();
  const [view, setView] = useState('owing');
  const [search, setSearch] = useState('');
  const today = useToday();
  const toAsk = (unit) => askedOf(accountOf(unit, unit.ownerId, today));
  const all = (query.data ?? []).filter(isListed);
  const owing = all.filter((unit) => toAsk(unit) > 0);
  const shown =
    view === 'all' || search
      ? all.filter(unitSearchFor(search))
      : all.filter(({ toPay }) => toPay > 0);
  const views = [
    { value: 'owing', title: t('cash.round.toCollect') },
    { value: 'all', title: t('cash.round.allDoors') },
  ];
  const header = (
    <>
      <Segments options={views} value={view} onChange={setView} />
      {all.length > SEARCH_FROM && (
        <SearchBox label={t('common.search')} value={search} onChange={setSearch} />
      )}
      {owing.length > 0 && (
        <Caption>
          {t('cash.round.left', { count: owing.length, amount: money(sumOf(owing, toAsk)) })}
        </Caption>
      )}
    </>
  );
  const none = () =>
    search ? (
      <NoMatches onClear={() => setSearch('')} />
    ) : (
      <Blank
        icon="check-all"
        tone="green"
        title={t('cash.round.done')}
        message={t('cash.round.doneHint')}
      />
    );
  return (
    <List
      header={header}
      items={shown}
      empty={<Loaded query={query}>{none}</Loaded>}
      renderItem={(unit, place) => (
        <CardSlice {...place}>
          <Door unit={unit} onPress={() => onCollect(unit)} />
        </CardSlice>
      )}
    />
  );
}
