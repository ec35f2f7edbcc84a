import { useNavigation } from '@react-navigation/native';
import { PaymentChip, isDead } from '../../../entities/payment/PaymentChip';
import { useUnitsById } from '../../../entities/unit/hooks';
import { useFormat } from '../../../shared/i18n';
import { lookIn, space } from '../../../shared/theme';
import {
  Blank,
  Button,
  Caption,
  Card,
  CardSlice,
  Heading,
  Line,
  List,
  Loaded,
  Money,
  NoMatches,
} from '../../../shared/ui';
import { usePaymentBook } from './hooks';

const METHOD_LOOK = {
  cash: { icon: 'cash', tone: 'green' },
  transfer: { icon: 'bank-outline', tone: 'blue' },
};

function PaymentLine({ payment, unit }) {
  const f = useFormat();
  const { navigate } = useNavigation();
  const { id, amount, method, receiptNo, status, waiting, isOutline } = payment;
  const payer = isOutline
    ? f.t('units.households.place.tenant.present')
    : f.text(payment.paidBy ?? payment.payerName);
  return (
    <Line
      {...lookIn(METHOD_LOOK, method)}
      struck={isDead(payment)}
      title={f.facts(unit && f.unit(unit.label), payer)}
      caption={f.facts(f.t(`payments.method.${method}`), f.code(receiptNo), f.text(payment.note))}
      below={(status !== 'confirmed' || waiting) && <PaymentChip payment={payment} />}
      figure={amount}
      end={<Money bare value={amount} struck={isDead(payment)} />}
      onPress={() => navigate('Receipt', { paymentId: id })}
    />
  );
}

export function PaymentBook({ search, filters, onClear }) {
  const f = useFormat();
  const { navigate } = useNavigation();
  const query = usePaymentBook(search, filters);
  const units = useUnitsById();
  const isNarrowed = [search, ...Object.values(filters)].some(Boolean);

  const row = ({ payment, first, last }) => (
    <>
      {first && (
        <Heading variant="label" tone="muted" style={dayHeading}>
          {f.facts(f.date(payment.date, 'EEEE'), f.day(payment.date))}
        </Heading>
      )}
      <CardSlice first={first} last={last}>
        <PaymentLine payment={payment} unit={units[payment.unitId]} />
      </CardSlice>
    </>
  );
  const totalCard = (total) => (
    <Card gap="none">
      <Caption>{f.t(isNarrowed ? 'payments.totalFound' : 'payments.totalAll')}</Caption>
      <Money value={total} variant="title" />
    </Card>
  );
  const none = isNarrowed ? (
    <NoMatches onClear={onClear} />
  ) : (
    <Blank icon="cash-multiple" tone="green" title={f.t('payments.none')}>
      <Button writes title={f.t('payments.record')} onPress={() => navigate('RecordPayment')} />
    </Blank>
  );
  return (
    <Loaded query={query}>
      {({ rows, total }) => (
        <List
          header={total > 0 && totalCard(total)}
          items={rows}
          pages={query}
          empty={none}
          renderItem={row}
        />
      )}
    </Loaded>
  );
}

const dayHeading = { paddingTop: space.md, paddingBottom: space.xs };
