import { useFormat } from '../../../shared/i18n';
import { Blank, CardSlice, Heading, List, Loaded, RowsCard } from '../../../shared/ui';
import { EntryLine } from './EntryLine';
import { useLedger } from './hooks';

/** The children stand above the entries. */
export function UnitLedger({ unitId, onCorrect, children }) {
  const { t } = useFormat();
  const { query, entries } = useLedger(unitId);
  const header = (
    <>
      {children}
      <Heading>{t('ledger.title')}</Heading>
    </>
  );
  return (
    <List
      header={header}
      items={entries}
      pages={query}
      empty={
        <Loaded query={query}>
          {() => (
            <Blank
              icon="book-open-outline"
              title={t('ledger.empty')}
              message={t('ledger.emptyHint')}
            />
          )}
        </Loaded>
      }
      renderItem={(entry, place) => (
        <CardSlice {...place}>
          <EntryLine entry={entry} onCorrect={onCorrect} />
        </CardSlice>
      )}
    />
  );
}

const LATEST = 3;

/** The last few entries of one's own unit, for the dashboard. */
export function LatestEntries({ unitId, ...card }) {
  const { entries } = useLedger(unitId);
  // Instalments that are months away would push out what has really happened.
  const latest = entries
    .filter((entry) => entry.balance !== null || entry.waiting)
    .slice(0, LATEST);
  return (
    latest.length > 0 && (
      <RowsCard {...card}>
        {latest.map((entry) => (
          <EntryLine key={entry.id} entry={entry} />
        ))}
      </RowsCard>
    )
  );
}
