import { detailWords } from '../../../entities/change/details';
import { useFormat } from '../../../shared/i18n';
import { isUnsent } from '../../../shared/outbox/order';
import { Photo, UploadProgress } from '../../../shared/photos/Photo';
import { Caption, Card, Row, Stack, Text, WaitingChip } from '../../../shared/ui';
import { Remedies } from './Remedies';
import { TheirDeed } from './TheirDeed';
import { contentsOf, titleOf } from './wording';

/** One write that the server has not taken: waiting, `held` behind a refused one, or refused. */
export function OutboxCard({ entry, held }) {
  const f = useFormat();
  const { about, photoId, refusal, building } = entry;
  const { amount, label, name, category, period } = detailWords(f, about);
  const summary = f.facts(label, name, category, period, amount);
  const contents = contentsOf(f, entry);
  return (
    <Card stripe={refusal ? 'red' : 'purple'} gap="sm">
      <Row gap="md">
        <Stack grow gap="xxs" align="flex-start">
          <Text variant="heading">{titleOf(f, entry)}</Text>
          {summary !== '' && <Text>{summary}</Text>}
          {contents !== '' && <Caption>{contents}</Caption>}
          <Caption>{f.facts(f.text(building.name), f.moment(entry.order))}</Caption>
          {!refusal && (held ? <Caption>{f.t('outbox.held')}</Caption> : <WaitingChip />)}
          <UploadProgress id={photoId} />
        </Stack>
        {photoId && <Photo id={photoId} width={64} height={80} />}
      </Row>
      {refusal?.details?.by && <TheirDeed entry={entry} />}
      {isUnsent(entry) ? <Remedies entry={entry} /> : <Caption>{f.t('outbox.maybeSent')}</Caption>}
    </Card>
  );
}
