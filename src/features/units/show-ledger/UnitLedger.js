import { useFormat } from '../../../shared/i18n';
import { Blank, CardSlice, Heading, List, Loaded } from '../../../shared/ui';
import { EntryLine } from './EntryLine';
import { useLedger } from './hooks';

/** The children stand above the entries. `actionFor(entry)` gives what a tap on one does. */
export function UnitLedger({ unitId, actionFor, children }) {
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
          <EntryLine entry={entry} onPress={actionFor?.(entry)} />
        </CardSlice>
      )}
    />
  );
}
