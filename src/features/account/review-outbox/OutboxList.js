import { partition } from 'es-toolkit';
import { useFormat } from '../../../shared/i18n';
import { InCurrency } from '../../../shared/i18n/LocaleProvider';
import { useOutbox } from '../../../shared/outbox';
import { readyAndHeld } from '../../../shared/outbox/order';
import { Blank, Heading, List, Stack } from '../../../shared/ui';
import { OutboxCard } from './OutboxCard';

export function OutboxList() {
  const { t } = useFormat();
  const { ready, held } = readyAndHeld(useOutbox((state) => state.entries));
  const [refused, behind] = partition(held, (entry) => entry.refusal);
  const waiting = [...behind, ...ready];
  const card = (entry) => (
    <Stack gap="sm">
      {entry === refused[0] && <Heading>{t('outbox.notSaved')}</Heading>}
      {entry === waiting[0] && <Heading>{t('outbox.waiting')}</Heading>}
      <InCurrency of={entry.building}>
        <OutboxCard entry={entry} held={behind.includes(entry)} />
      </InCurrency>
    </Stack>
  );
  return (
    <List
      gap="md"
      items={[...refused, ...waiting]}
      renderItem={card}
      empty={
        <Blank
          icon="cloud-check-outline"
          tone="green"
          title={t('outbox.allSaved')}
          message={t('outbox.allSavedHint')}
        />
      }
    />
  );
}
