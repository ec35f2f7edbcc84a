import { useNavigation } from '@react-navigation/native';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { categoryOf } from '../../../entities/expense/categories';
import { BookLine, ExpenseLine } from '../../../entities/expense/parts';
import { useReport } from '../../../entities/report/hooks';
import { periodName } from '../../../entities/report/wording';
import { usePages } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { Blank, Caption, Card, CardSlice, List, Loaded, Money } from '../../../shared/ui';
import { termsOf } from './terms';

export const figureTitle = (f, building, { term, category, source }) =>
  category
    ? categoryOf(f, building, category).title
    : f.text(source) || f.t(`reports.term.${term}`);

function figureIn(f, report, { term, category, source }) {
  const figure = category
    ? report.byCategory.find((one) => one.category === category)
    : termsOf(f, report)
        .flatMap((one) => [one, ...one.parts])
        .find((one) => one.term === term && one.source === source);
  return figure?.amount ?? 0;
}

function EntryLine({ term, entry }) {
  const f = useFormat();
  const { navigate } = useNavigation();
  const { can } = useViewer();
  const { id, name, note, label, unitId, receiptNo } = entry;
  if (term === 'expenses') return <ExpenseLine expense={{ ...entry, vendor: name }} />;
  const looks = {
    otherIncome: ['cash-plus', 'teal', can('keepBooks') && ['EditIncome', { incomeId: id }]],
    refunds: ['cash-refund', 'orange', ['Unit', { unitId }]],
  };
  const [icon, tone, opens] = looks[term] ?? [
    'cash-multiple',
    'green',
    ['Receipt', { paymentId: id }],
  ];
  return (
    <BookLine
      row={entry}
      icon={icon}
      tone={tone}
      title={f.facts(label && f.unit(label), f.text(name))}
      caption={f.code(receiptNo) || f.text(note)}
      onPress={opens ? () => navigate(...opens) : undefined}
    />
  );
}

/** The entries that add up to one `figure` of a period's report: a `term`, or one `category` or `source` of it. */
export function Entries({ period, figure }) {
  const f = useFormat();
  const query = usePages(usePaths().reports(period, 'entries'), figure);
  const report = useReport(period).data;
  const total = report && (
    <Card gap="none">
      <Caption>{f.t('reports.totalIn', { period: periodName(f, period) })}</Caption>
      <Money variant="display" value={figureIn(f, report, figure)} />
    </Card>
  );
  const empty = <Blank icon="text-box-outline" tone="grey" title={f.t('reports.noEntries')} />;
  return (
    <Loaded query={query}>
      {(entries) => (
        <List
          header={total}
          items={entries}
          pages={query}
          empty={query.hasNextPage ? null : empty}
          renderItem={(entry, place) => (
            <CardSlice {...place}>
              <EntryLine term={figure.term} entry={entry} />
            </CardSlice>
          )}
        />
      )}
    </Loaded>
  );
}
