import { useNavigation } from '@react-navigation/native';
import { usePaths } from '../../../entities/building/hooks';
import { PENDING } from '../../../entities/payment/hooks';
import { useUnitsById } from '../../../entities/unit/hooks';
import { usePages } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { Photo } from '../../../shared/photos/Photo';
import {
  Blank,
  Button,
  Caption,
  Card,
  List,
  Loaded,
  Money,
  Row,
  Stack,
  Text,
  WaitingChip,
} from '../../../shared/ui';
import { ReviewButtons } from './ReviewButtons';

function ReviewCard({ payment, unit }) {
  const f = useFormat();
  return (
    <Card stripe="orange" gap="sm">
      <Row gap="md" align="flex-start">
        <Stack grow gap="none" align="flex-start">
          <Text variant="strong">
            {f.facts(unit && f.unit(unit.label), f.text(payment.payerName))}
          </Text>
          <Money value={payment.amount} variant="display" />
          <Caption>
            {f.facts(f.day(payment.date), unit?.balance && f.balance(unit.balance))}
          </Caption>
          {payment.note && <Caption>{f.text(payment.note)}</Caption>}
          {payment.locked && <WaitingChip />}
        </Stack>
        <Photo id={payment.proofFileId} />
      </Row>
      {!payment.locked && <ReviewButtons key={payment.id} payment={payment} />}
    </Card>
  );
}

export function ReviewList() {
  const { t } = useFormat();
  const navigation = useNavigation();
  const query = usePages(usePaths().payments(), PENDING);
  const units = useUnitsById();
  const none = (
    <Blank
      icon="check-all"
      tone="green"
      title={t('payments.noneToReview')}
      message={t('payments.noneToReviewHint')}
    >
      <Button
        look="tinted"
        title={t('payments.book')}
        onPress={() => navigation.replace('PaymentBook')}
      />
    </Blank>
  );
  const card = (payment) => <ReviewCard payment={payment} unit={units[payment.unitId]} />;
  return (
    <Loaded query={query}>
      {(payments) => (
        <List gap="md" items={payments} pages={query} empty={none} renderItem={card} />
      )}
    </Loaded>
  );
}
