import { BothVersions } from '../../../entities/change/BothVersions';
import { detailWords } from '../../../entities/change/details';
import { useFormat } from '../../../shared/i18n';
import { discardEntry, retryEntry } from '../../../shared/outbox';
import { Photo, UploadProgress } from '../../../shared/photos/Photo';
import { goWhenReady } from '../../../shared/session/errand';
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
} from '../../../shared/ui';

function Remedies({ entry }) {
  const f = useFormat();
  const { t } = f;
  const { refusal, edit, building } = entry;
  const theirs = refusal.details?.current;
  const causes = new Set([refusal.code, ...Object.values(refusal.fields ?? {})]);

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
      {theirs ? (
        <BothVersions mine={entry.body} theirs={theirs} />
      ) : (
        <Notice tone="red">
          {[...causes].map((code) => f.error({ ...refusal, code })).join(' ')}
        </Notice>
      )}
      <Columns least={90} gap="xs">
        {edit && (
          <Button
            look="tinted"
            title={t('common.edit')}
            onPress={() =>
              goWhenReady({ route: [edit, { entryId: entry.id }], buildingId: building.id })
            }
          />
        )}
        {!theirs && (
          <Button look="outline" title={t('outbox.retry')} onPress={() => retryEntry(entry)} />
        )}
        <Button look="danger" title={t('common.discard')} onPress={discard} />
      </Columns>
    </>
  );
}

/** One write that the server does not have: waiting, `held` behind a refused one, or refused. */
export function OutboxCard({ entry, held }) {
  const f = useFormat();
  const { kind, about, photoId, refusal, building } = entry;
  const { amount, label, name, category, period } = detailWords(f, about);
  return (
    <Card stripe={refusal ? 'red' : 'purple'} gap="sm">
      <Row gap="md">
        <Stack grow gap="xxs" align="flex-start">
          <Text variant="heading">
            {f.t(kind === 'void' ? `corrections.void.${about.what}` : `outbox.kind.${kind}`)}
          </Text>
          {about && <Text>{f.facts(label, name, category, period, amount)}</Text>}
          <Caption>{f.facts(f.text(building.name), f.moment(entry.order))}</Caption>
          {!refusal && (held ? <Caption>{f.t('outbox.held')}</Caption> : <WaitingChip />)}
          <UploadProgress id={photoId} />
        </Stack>
        {photoId && <Photo id={photoId} width={64} height={80} />}
      </Row>
      {refusal && <Remedies entry={entry} />}
    </Card>
  );
}
