import { BothVersions } from '../../../entities/change/BothVersions';
import { detailWords } from '../../../entities/change/details';
import { fieldWords, valueWords } from '../../../entities/change/wording';
import { useFormat } from '../../../shared/i18n';
import { discardEntry, retryEntry, splitEntry } from '../../../shared/outbox';
import { Photo, UploadProgress } from '../../../shared/photos/Photo';
import { goWhenReady } from '../../../shared/session/destination';
import {
  Button,
  Caption,
  Card,
  Columns,
  Notice,
  Row,
  Stack,
  Text,
  WaitingChip,
  confirm,
  useSheet,
} from '../../../shared/ui';
import { AmendSheet, canAmend } from './AmendSheet';

function Remedies({ entry, title }) {
  const f = useFormat();
  const { t } = f;
  const { refusal, edit, building } = entry;
  const theirs = refusal.details?.current;
  const causes = new Set([refusal.code, ...Object.values(refusal.fields ?? {})]);
  const cause = (
    <Notice tone="red">{[...causes].map((code) => f.error({ ...refusal, code })).join(' ')}</Notice>
  );
  const [sheet, show] = useSheet();

  function correct() {
    if (!edit) return show(AmendSheet, { entry, title, cause });
    const [screen, params] = edit;
    return goWhenReady({
      route: [screen, { ...params, entryId: entry.id }],
      buildingId: building.id,
    });
  }

  async function discard() {
    if (
      await confirm({
        title: t('outbox.discardTitle'),
        message: t('outbox.discardMessage'),
        action: t('common.discard'),
        danger: true,
      })
    )
      await discardEntry(entry);
  }

  return (
    <>
      {theirs ? <BothVersions mine={entry.body} theirs={theirs} /> : cause}
      <Columns least={90} gap="xs">
        {(edit || canAmend(entry)) && (
          <Button look="tinted" title={t('common.edit')} onPress={correct} />
        )}
        {entry.parts && (
          <Button look="tinted" title={t('outbox.oneByOne')} onPress={() => splitEntry(entry)} />
        )}
        {!theirs && (
          <Button look="outline" title={t('outbox.retry')} onPress={() => retryEntry(entry)} />
        )}
        <Button look="danger" title={t('common.discard')} onPress={discard} />
      </Columns>
      {sheet}
    </>
  );
}

/** What was typed, where the entry's `about` does not say it. */
function contentsOf(f, { parts, kind, body }) {
  if (parts) return parts.map(({ about }) => f.facts(f.unit(about.label), f.money(about.amount)));
  const { reason, ...changes } = body ?? {};
  const fields = ['unit', 'building'].includes(kind) ? Object.entries(changes) : [];
  const lines = fields.map(
    ([name, value]) => `${fieldWords(f, name)}: ${valueWords(f, name, value)}`,
  );
  return reason ? [...lines, f.t('activity.because', { reason: f.text(reason) })] : lines;
}

/** One write that the server does not have: waiting, `held` behind a refused one, or refused. */
export function OutboxCard({ entry, held }) {
  const f = useFormat();
  const { kind, about, photoId, refusal, building } = entry;
  const { amount, label, name, category, period } = detailWords(f, about);
  const contents = contentsOf(f, entry).join('\n');
  const title = f.t(kind === 'void' ? `corrections.void.${about.what}` : `outbox.kind.${kind}`);
  return (
    <Card stripe={refusal ? 'red' : 'purple'} gap="sm">
      <Row gap="md">
        <Stack grow gap="xxs" align="flex-start">
          <Text variant="heading">{title}</Text>
          {about && <Text>{f.facts(label, name, category, period, amount)}</Text>}
          {contents !== '' && <Caption>{contents}</Caption>}
          <Caption>{f.facts(f.text(building.name), f.moment(entry.order))}</Caption>
          {!refusal && (held ? <Caption>{f.t('outbox.held')}</Caption> : <WaitingChip />)}
          <UploadProgress id={photoId} />
        </Stack>
        {photoId && <Photo id={photoId} width={64} height={80} />}
      </Row>
      {refusal && <Remedies entry={entry} title={title} />}
    </Card>
  );
}
