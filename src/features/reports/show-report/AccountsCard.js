import { useNavigation } from '@react-navigation/native';
import { periodOf } from '@sullam/ledger';
import { useViewer } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { IconDisc, Line, Money, RowsCard, useColumn } from '../../../shared/ui';
import { mayList, termsOf } from './terms';

const LOOKS = {
  '': { name: 'flag-outline', tone: 'grey' },
  '+': { name: 'plus', tone: 'green' },
  '−': { name: 'minus', tone: 'orange' },
  '=': { name: 'equal', tone: 'blue' },
};

/** From the opening balance to the closing one, with no row of zeros. Each figure opens its entries. */
export function AccountsCard({ report }) {
  const f = useFormat();
  const viewer = useViewer();
  const { navigate } = useNavigation();
  const { period, byMonth, beganOn = '', asOf } = report;
  const balance = (name, sign, month) => ({
    sign,
    title: f.t(`reports.term.${name}`),
    amount: report[name],
    opens: viewer.can('readBooks') && ['CashBook', { period: month }],
  });
  const flows = termsOf(f, report)
    .flatMap(({ sign, parts, ...whole }) =>
      (parts.length ? parts : [whole]).map((one) => ({ ...one, sign })),
    )
    .filter(({ amount }) => amount > 0)
    .map(({ term, source, ...line }) => ({
      ...line,
      opens: mayList(viewer, term) && [
        'ReportEntries',
        { period, term, ...(source && { source }) },
      ],
    }));
  const lines = [
    balance('openingBalance', '', [byMonth[0].period, periodOf(beganOn)].sort()[1]),
    ...flows,
    balance('closingBalance', '=', periodOf(asOf)),
  ];
  const column = useColumn(lines.map(({ amount }) => amount));
  return (
    <RowsCard title={f.t('reports.fund')}>
      {lines.map(({ sign, title, amount, opens }, index) => (
        <Line
          key={index}
          dense
          lead={<IconDisc {...LOOKS[sign]} size={28} />}
          title={title}
          end={
            <Money bare value={amount} column={column} tone={sign === '=' ? 'primary' : 'text'} />
          }
          onPress={opens ? () => navigate(...opens) : undefined}
        />
      ))}
    </RowsCard>
  );
}
