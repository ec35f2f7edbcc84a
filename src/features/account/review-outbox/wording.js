import { fieldWords, valueWords } from '../../../entities/change/wording';
import { kindOf } from '../../../shared/outbox/kinds';

export function titleOf(f, entry) {
  const { title } = kindOf(entry);
  return f.t(typeof title === 'function' ? title(entry) : title);
}

/** What was typed, where the entry's `about` does not say it. */
export function contentsOf(f, entry) {
  const { reason, seen, version, ...changes } = entry.body ?? {};
  const edited = entry.method === 'patch' ? Object.entries(changes) : [];
  return [
    ...kindOf(entry).lines(f, entry),
    ...edited.map(([name, value]) => `${fieldWords(f, name)}: ${valueWords(f, name, value)}`),
    ...(reason ? [f.t('activity.because', { reason: f.text(reason) })] : []),
  ].join('\n');
}

/** Why the server said no, with what the other person gave as their reason. */
export function causeOf(f, refusal) {
  const codes = new Set([refusal.code, ...Object.values(refusal.fields ?? {})]);
  const { reason, status } = refusal.details ?? {};
  return [
    ...[...codes].map((code) => f.error({ ...refusal, code })),
    ...(status ? [f.t('outbox.nowIs', { status: f.t(`payments.status.${status}`) })] : []),
    ...(reason ? [f.t('outbox.theirReason', { reason: f.text(reason) })] : []),
  ].join(' ');
}
