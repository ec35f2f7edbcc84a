import { useNavigation } from '@react-navigation/native';
import { handoverSchema } from '@sullam/ledger';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useBuilding } from '../../../entities/building/hooks';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useOutbox } from '../../../shared/outbox';
import { space } from '../../../shared/theme';
import {
  Bar,
  Button,
  Caption,
  Footer,
  Heading,
  Notice,
  Row,
  Stack,
  useLedgerForm,
} from '../../../shared/ui';
import { offerHandover } from './api';
import { STEPS } from './steps';

/** `accounts` are the boxes, banks and wallets to count. */
export function HandoverSteps({ accounts }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const building = useBuilding();
  const balances = accounts.map(({ balance }) => balance).join();
  const [reached, setReached] = useState({ index: 0 });
  const setIndex = (index) => setReached({ index, balances });
  // An entry that arrives after the count would be recorded, unseen, as a shortage or a surplus.
  const hasMoved = reached.index > 0 && reached.balances !== balances;
  const index = hasMoved ? 0 : reached.index;
  const { field, Step } = STEPS[index];
  const hasUnsent = useOutbox(({ entries }) =>
    entries.some((entry) => entry.building.id === building.id && !entry.sentAt),
  );
  const form = useLedgerForm(handoverSchema, () => ({
    id: newId(),
    successorId: null,
    counts: accounts.map(({ id }) => ({ cashAccountId: id, counted: null })),
    role: 'owner',
    unitIds: building.unitIds,
    note: null,
  }));
  const isLast = index === STEPS.length - 1;
  const goOn = async () => (await form.trigger(field)) && setIndex(index + 1);
  const offer = form.submit(async (handover) => {
    const counts = handover.counts.map((count, i) => ({
      ...count,
      seen: { balance: accounts[i].balance },
    }));
    await offerHandover(building, { ...handover, counts });
    navigation.popTo('Handover');
  });
  return (
    <>
      <Stack gap="xs" style={styles.progress}>
        <Row spread>
          <Heading>{t(`handover.step.${field}`)}</Heading>
          <Caption>{t('handover.stepOf', { number: index + 1, total: STEPS.length })}</Caption>
        </Row>
        <Bar tone="blue" value={index + 1} of={STEPS.length} />
      </Stack>
      <Step form={form} accounts={accounts} />
      <Footer dirty={form.dirty} stepBack={index > 0 && (() => setIndex(index - 1))}>
        {hasMoved && <Notice tone="orange">{t('handover.countAgain')}</Notice>}
        {hasUnsent && (
          <Notice
            tone="orange"
            action={{ title: t('common.open'), onPress: () => navigation.navigate('Outbox') }}
          >
            {t('handover.syncFirst')}
          </Notice>
        )}
        <Button
          writes
          disabled={hasUnsent}
          title={t(isLast ? 'handover.offer' : 'common.continue')}
          onPress={isLast ? offer : goOn}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: space.lg, paddingTop: space.md },
});
