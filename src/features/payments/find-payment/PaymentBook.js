import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { usePaths } from '../../../entities/building/hooks';
import { PaymentChip, isDead } from '../../../entities/payment/PaymentChip';
import { useUnitsById } from '../../../entities/unit/hooks';
import { UnitLine } from '../../../entities/unit/parts';
import { usePages } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { Blank, Button, CardSlice, List, Loaded, Money, NoMatches } from '../../../shared/ui';

export function PaymentBook({ number, onClear }) {
  const f = useFormat();
  const { navigate } = useNavigation();
  const query = usePages(
    usePaths().payments(),
    { receiptNo: number.trim() || undefined },
    { placeholderData: keepPreviousData },
  );
  const units = useUnitsById();

  function line(payment, place) {
    const { id, unitId, amount, date, receiptNo, status } = payment;
    return (
      <CardSlice {...place}>
        <UnitLine
          unit={units[unitId]}
          struck={isDead(payment)}
          caption={f.facts(f.day(date), f.code(receiptNo))}
          below={status !== 'confirmed' && <PaymentChip payment={payment} />}
          end={<Money bare value={amount} struck={isDead(payment)} />}
          onPress={() => navigate('Receipt', { paymentId: id })}
        />
      </CardSlice>
    );
  }
  const none = number ? (
    <NoMatches onClear={onClear} />
  ) : (
    <Blank icon="cash-multiple" tone="green" title={f.t('payments.none')}>
      <Button writes title={f.t('payments.record')} onPress={() => navigate('RecordPayment')} />
    </Blank>
  );
  return (
    <Loaded query={query}>
      {(payments) => <List items={payments} pages={query} empty={none} renderItem={line} />}
    </Loaded>
  );
}
