import { paths } from '../../shared/api/paths';
import { asOneAnswer, loadNow, readOf, usePages } from '../../shared/api/reads';
import { tray } from '../../shared/push/tray';
import { detailWords } from '../change/details';

const toReceipt = ({ paymentId }) => ['Receipt', { paymentId }];
const toUnit = ({ unitId }) => ['Unit', { unitId }];

const KINDS = {
  payment_pending: ['clock-check-outline', 'orange', toReceipt],
  payment_confirmed: ['cash-check', 'green', toReceipt],
  payment_amended: ['cash-check', 'orange', toReceipt],
  payment_rejected: ['close-circle-outline', 'red', toReceipt],
  payment_voided: ['cancel', 'red', toReceipt],
  charge_raised: ['calendar-month-outline', 'blue', toUnit],
  charge_changed: ['calendar-edit', 'blue', toUnit],
  charge_voided: ['calendar-remove-outline', 'grey', toUnit],
  reminder: ['bell-ring-outline', 'orange', toUnit],
  auto_dues_billed: ['calendar-sync-outline', 'blue', ({ period }) => ['DuesMonth', { period }]],
  auto_dues_stopped: ['calendar-alert', 'red', () => ['Recurring']],
  rule_paused: ['pause-circle-outline', 'red', ({ ruleId }) => ['Rule', { ruleId }]],
  handover_offered: ['account-switch-outline', 'orange', () => ['Handover']],
  handover_accepted: ['account-switch-outline', 'green', () => ['Handover']],
  handover_declined: ['account-switch-outline', 'red', () => ['Handover']],
  plan_ending: ['star-outline', 'purple', () => ['Subscription']],
  books_restored: ['backup-restore', 'red', () => ['Activity']],
  made_treasurer: ['shield-account-outline', 'blue', () => ['Members']],
  links_ended: ['link-variant', 'orange', () => ['Visibility']],
  codes_revoked: ['ticket-confirmation-outline', 'orange', () => ['Members']],
};
// A newer server may send a kind that this version of the app does not know.
const UNKNOWN = ['bell-outline', 'grey', () => ['Inbox']];

/** A notification in the reader's language and its own building's currency. */
export function describeNotice(format, { id, kind, details, buildingId }, buildings) {
  const building = buildings.find((one) => one.id === buildingId);
  if (!building) return null;
  const f = format.with({ building });
  const [icon, tone, routeFor] = KINDS[kind] ?? UNKNOWN;
  const words = detailWords(f, details);
  const body = [
    f.t([`notices.kind.${kind}`, 'notices.other'], words),
    details.leftOut?.length > 0 && f.t('notices.leftOut', words),
  ]
    .filter(Boolean)
    .join(' ');
  return {
    id,
    icon,
    tone,
    title: building.name,
    body,
    destination: { route: routeFor(details), buildingId },
  };
}

export async function showNotices(format, notices) {
  if (notices.length === 0) return;
  const { data } = await loadNow(readOf(paths.buildings));
  for (const notice of notices
    .map((one) => describeNotice(format, one, data.items))
    .filter(Boolean))
    await tray.show(notice);
}

export const useInbox = () => usePages(paths.notifications, {}, { select: asOneAnswer });
