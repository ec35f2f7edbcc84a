import { usePaths } from '../../../entities/building/hooks';
import { fieldWords, valueWords } from '../../../entities/change/wording';
import { detailWords } from '../../../entities/change/details';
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

function ActivityLine({ row }) {
  const f = useFormat();
  const { action, actorId, details, reason, at } = row;
  const person = (name) => f.text(name) || f.t('activity.formerMember');
  const people = {
    actor: actorId ? person(row.actorName) : f.t('common.appName'),
    member: person(row.memberName),
  };
  const [name, tone] = /voided|rejected/.test(action)
    ? ['cancel', 'red']
    : (ICONS[action.split('.')[0]] ?? BILLING_ICON);
  const changes = Object.keys(details.after ?? {})
    .filter((field) => field !== 'closedAt')
    .map((field) =>
      f.t('activity.change', {
        field: fieldWords(f, field),
        before: valueWords(f, field, details.before[field]),
        after: valueWords(f, field, details.after[field]),
      }),
    );
  const why = reason && f.t('activity.because', { reason: f.text(reason) });
  return (
    <Line
      sentence
      lead={<IconDisc name={name} tone={tone} />}
      title={f.t(`activity.did.${action}`, { ...detailWords(f, details), ...people })}
      caption={[...changes, why].filter(Boolean).join('\n')}
      below={<Caption>{f.moment(at)}</Caption>}
    />
  );
}

export function ActivityLog() {
  const query = usePages(usePaths().activity);
  const line = (row, place) => (
    <CardSlice {...place}>
      <ActivityLine row={row} />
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
