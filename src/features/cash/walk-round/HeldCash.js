import { useNavigation } from '@react-navigation/native';
import { expectedIn, useCashAccounts } from '../../../entities/cash/hooks';
import { useFormat } from '../../../shared/i18n';
import { Button, Icon, Money, Row, Tap, Text } from '../../../shared/ui';

/** What is in the collector's pocket, with what his phone has yet to send. */
export function HeldCash() {
  const { t, amount } = useFormat();
  const { navigate } = useNavigation();
  const [account] = useCashAccounts();
  if (!account) return null;
  return (
    <Row spread wrap>
      <Tap onPress={() => navigate('CashBook')}>
        <Row gap="xxs">
          <Text variant="caption" tone="onBannerMuted">
            {t(expectedIn(account) < 0 ? 'cash.round.youAreOwed' : 'cash.round.youHold')}
          </Text>
          <Icon name="chevron-right" size={16} tone="onBannerMuted" />
        </Row>
        <Money value={Math.abs(expectedIn(account))} variant="display" tone="onBanner" />
        {account.waitingAmount > 0 && (
          <Text variant="small" tone="onBannerMuted">
            {t('cash.round.ofItWaiting', { amount: amount(account.waitingAmount) })}
          </Text>
        )}
      </Tap>
      <Button
        look="onBanner"
        icon="receipt-text-outline"
        title={t('cash.round.receipts')}
        onPress={() => navigate('PaymentBook')}
      />
    </Row>
  );
}
