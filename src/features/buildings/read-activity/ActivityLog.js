import { useNavigation } from '@react-navigation/native';
import { usePaths } from '../../../entities/building/hooks';
import { deedWords } from '../../../entities/change/details';
import { changeLines } from '../../../entities/change/lines';
import { useUnitsById } from '../../../entities/unit/hooks';
import { usePages } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { CardSlice, IconDisc, List, Loaded, Line, Caption } from '../../../shared/ui';

const ICONS = {
  payment: ['cash-check', 'green'],
  income: ['cash-plus', 'green'],
  expense: ['receipt-text-outline', 'purple'],
  refund: ['cash-refund', 'orange'],
  member: ['account-outline', 'teal'],
  invite: ['ticket-confirmation-outline', 'teal'],
  visibility: ['eye-outline', 'teal'],
  reminder: ['bell-ring-outline', 'orange'],
  building: ['office-building-outline', 'grey'],
  unit: ['home-outline', 'grey'],
  units: ['home-outline', 'grey'],
  plan: ['star-outline', 'grey'],
};
const BILLING_ICON = ['calendar-month-outline', 'blue'];

// The screen that opens by each id in a row's details, the most exact first.
const SCREENS = {
  paymentId: 'Receipt',
  expenseId: 'Expense',
  ruleId: 'Rule',
  collectionId: 'Collection',
  billId: 'MeterBill',
  unitId: 'Unit',
};
const OF_FEE_PLAN = /^(feePlan|autoDues|unitType)\./;

function routeOf({ action, details }) {
  const id = Object.keys(SCREENS).find((name) => details[name]);
  if (id) return [SCREENS[id], { [id]: details[id] }];
  if (OF_FEE_PLAN.test(action)) return ['FeePlan'];
  return action.startsWith('dues.') ? ['DuesMonth', { period: details.period }] : undefined;
}

function ActivityLine({ row, units }) {
  const { navigate } = useNavigation();
  const route = routeOf(row);
  const f = useFormat();
  const { action, details, reason, at } = row;
  const [name, tone] = /voided|rejected/.test(action)
    ? ['cancel', 'red']
    : (ICONS[action.split('.')[0]] ?? BILLING_ICON);
  const title = deedWords(f, row);
  const { receiptNo } = details;
  const receipt =
    receiptNo && !title.includes(receiptNo) && `${f.t('receipts.title')} ${f.code(receiptNo)}`;
  const why = reason && f.t('activity.because', { reason: f.text(reason) });
  return (
    <Line
      sentence
      lead={<IconDisc name={name} tone={tone} />}
      title={title}
      caption={[receipt, ...changeLines(f, details, units), why].filter(Boolean).join('\n')}
      below={<Caption>{f.moment(at)}</Caption>}
      onPress={route && (() => navigate(...route))}
    />
  );
}

export function ActivityLog() {
  const query = usePages(usePaths().activity);
  const units = useUnitsById();
  const line = (row, place) => (
    <CardSlice {...place}>
      <ActivityLine row={row} units={units} />
    </CardSlice>
  );
  return (
    <Loaded query={query}>
      {(rows) => (
        <List items={rows} pages={query} keyOf={(row) => String(row.seq)} renderItem={line} />
      )}
    </Loaded>
  );
}
