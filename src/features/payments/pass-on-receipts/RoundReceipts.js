import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useOpening } from '../../../entities/sending/opening';
import { NextButton, nextOf } from '../../../entities/sending/Queue';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Footer, IconButton, Row, Stack } from '../../../shared/ui';
import { useReceiptMessages, useUnopenedReceipts } from './hooks';

const NextReceipt = memo(function NextReceipt({ count }) {
  const f = useFormat();
  const { navigate } = useNavigation();
  const today = useToday();
  const { messages, coming } = useReceiptMessages();
  const [sheet, open] = useOpening();
  const round = messages.filter(({ date }) => date === today);
  const next = nextOf(round);
  if (!next) return null;
  return (
    <Footer>
      <Row>
        <Stack grow>
          <NextButton
            look="confirm"
            title={f.t('sending.receiptFor', { unit: f.unit(next.label) })}
            messages={round}
            open={open}
            disabled={coming}
          />
        </Stack>
        <IconButton
          icon="format-list-checks"
          count={count}
          label={f.t('sending.unopened', { count })}
          onPress={() => navigate('ReceiptQueue')}
        />
      </Row>
      {sheet}
    </Footer>
  );
});

/** Under the notebook: today's receipts, one tap each. A building that keeps no phones is left alone. */
export function RoundReceipts({ units }) {
  const today = useToday();
  const count = useUnopenedReceipts().filter(({ date }) => date === today).length;
  const hasPhone = ({ phone, tenants }) => phone || tenants?.some(hasPhone);
  return count > 0 && units.some(hasPhone) && <NextReceipt count={count} />;
}
