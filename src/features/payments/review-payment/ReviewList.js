import { useNavigation } from '@react-navigation/native';
import { sumOf } from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { Fragment } from 'react';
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
  Line,
  List,
  Loaded,
  Money,
  Row,
  Stack,
  Text,
  WaitingChip,
} from '../../../shared/ui';
import { confirmTogether } from './api';
import { useArrival } from './arrival';
import { PaidSince } from './PaidSince';
import { ReviewButtons } from './ReviewButtons';

/** One transfer's payments. Each opens alone, to be rejected or confirmed for another amount. */
function Shares({ payments, units }) {
  const f = useFormat();
  const { navigate } = useNavigation();
  const paths = usePaths();
  const arrival = useArrival(payments[0]);
  const undecided = payments.filter(({ locked }) => !locked);
  return (
    <>
      <Stack gap="none">
        {payments.map((payment) => (
          <Fragment key={payment.id}>
            <Line
              dense
              title={f.facts(f.unit(units[payment.unitId]?.label ?? ''), f.money(payment.amount))}
              end={payment.locked && <WaitingChip />}
              onPress={() => navigate('Receipt', { paymentId: payment.id })}
            />
            <PaidSince payment={payment} />
          </Fragment>
        ))}
      </Stack>
      {undecided.length > 0 && arrival.field}
      {undecided.length > 0 && (
        <Button
          writes
          look="confirm"
          icon="check-all"
          title={f.t('payments.confirmAll')}
          onPress={() => confirmTogether(paths, undecided, arrival.chosen())}
        />
      )}
    </>
  );
}

function ReviewCard({ payments, units }) {
  const f = useFormat();
  const [payment] = payments;
  const isOne = payments.length === 1;
  const unit = isOne ? units[payment.unitId] : undefined;
  return (
    <Card stripe="orange" gap="sm">
      <Row gap="md" align="flex-start">
        <Stack grow gap="none" align="flex-start">
          <Text variant="strong">
            {f.facts(unit && f.unit(unit.label), f.text(payment.payerName))}
          </Text>
          <Money value={sumOf(payments)} variant="display" />
          <Caption>
            {f.facts(f.day(payment.date), unit?.balance && f.balance(unit.balance))}
          </Caption>
          {payment.note && <Caption>{f.text(payment.note)}</Caption>}
          {isOne && payment.locked && <WaitingChip />}
        </Stack>
        <Photo id={payment.proofFileId} />
      </Row>
      {!isOne && <Shares key={payment.id} payments={payments} units={units} />}
      {isOne && !payment.locked && <ReviewButtons key={payment.id} payment={payment} />}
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
  const transfersOf = (payments) =>
    Object.entries(groupBy(payments, ({ id, proofFileId }) => proofFileId ?? id)).map(
      ([id, own]) => ({ id, payments: own.reverse() }),
    );
  const card = ({ payments }) => <ReviewCard payments={payments} units={units} />;
  return (
    <Loaded query={query}>
      {(payments) => (
        <List gap="md" items={transfersOf(payments)} pages={query} empty={none} renderItem={card} />
      )}
    </Loaded>
  );
}
