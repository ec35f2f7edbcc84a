import { useNavigation } from '@react-navigation/native';
import { usePaths } from '../../../entities/building/hooks';
import { voidEntry } from '../../../entities/correction/api';
import { useFormat } from '../../../shared/i18n';
import { Button, Caption, Card, Columns, Line, Stack, confirm } from '../../../shared/ui';
import { keepBoth } from './api';

function TwinCard({ pair }) {
  const f = useFormat();
  const { t } = f;
  const { navigate } = useNavigation();
  const paths = usePaths();
  const { label, amount, payments } = pair;
  const later = payments.at(-1);
  const [kept, voided] = [payments[0], later].map(({ receiptNo }) => f.code(receiptNo));

  async function voidLater() {
    const question = {
      title: t('corrections.void.payment'),
      message: t('outbox.twins.voidMessage', { kept, voided }),
      action: t('corrections.voidIt'),
      danger: true,
    };
    const reason = t('outbox.twins.reason', { kept });
    if (await confirm(question))
      await voidEntry(
        paths.payments(later.id),
        { reason, seen: { isTwin: true } },
        { label, amount, what: 'payment' },
      );
  }

  return (
    <Card stripe="orange" gap="sm" title={t('outbox.twins.title')}>
      <Caption>
        {t('outbox.twins.message', { unit: f.unit(label), amount: f.money(amount) })}
      </Caption>
      <Stack gap="none">
        {payments.map(({ id, receiptNo, date, confirmedBy }) => (
          <Line
            key={id}
            icon="cash-check"
            tone="orange"
            title={f.text(confirmedBy)}
            caption={f.facts(f.day(date), f.code(receiptNo))}
            onPress={() => navigate('Receipt', { paymentId: id })}
          />
        ))}
      </Stack>
      <Columns least={120} gap="xs">
        <Button
          writes
          look="tinted"
          title={t('outbox.twins.both')}
          onPress={() => keepBoth(paths, pair, later)}
        />
        <Button writes look="danger" title={t('outbox.twins.once')} onPress={voidLater} />
      </Columns>
    </Card>
  );
}

/** The same cash may have been recorded by two people. Each pair stays until someone settles it. */
export const TwinCards = ({ twins }) =>
  twins?.map((pair) => <TwinCard key={pair.payments.at(-1).id} pair={pair} />);
