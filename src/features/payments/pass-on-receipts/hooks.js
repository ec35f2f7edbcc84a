import { usePaths } from '../../../entities/building/hooks';
import { receiptMessage } from '../../../entities/payment/wording';
import { useContacts, useMarking, useSending } from '../../../entities/sending/hooks';
import { useItems } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';

const unbroken = (code) => code.replaceAll('-', '-\u2060');

/** Each `{ id, date }`, oldest first. */
export function useUnopenedReceipts() {
  const { receipts = [], marks } = useSending().data ?? {};
  return receipts.filter(({ id }) => !marks[id]);
}

export function useReceiptMessages() {
  const f = useFormat();
  const query = useItems(usePaths().sending('receipts'));
  const marks = useSending().data?.marks ?? {};
  const { contactOf, coming } = useContacts();
  const mark = useMarking('receipt');
  function messageOf(payment) {
    const { id, unitId, householdId, amount, date, receipt, receiptNo } = payment;
    const contact = contactOf(unitId, householdId);
    return {
      id,
      date,
      contact,
      label: receipt.unitLabel,
      name: contact?.name,
      caption: f.facts(f.money(amount), f.code(unbroken(receiptNo))),
      openedOn: marks[id]?.day,
      text: () => receiptMessage(f, payment, contact),
      onOpened: () => mark([id]),
    };
  }
  const payments = (query.data ?? []).filter(({ id }) => !marks[id]?.skipped);
  return { query, coming, messages: payments.map(messageOf) };
}

export function useReceiptsChore() {
  const f = useFormat();
  const today = useToday();
  const receipts = useUnopenedReceipts();
  const [first] = receipts;
  const ids = receipts.map(({ id }) => id);
  const mark = useMarking('receipt');
  return (
    first && {
      icon: 'whatsapp',
      tone: 'green',
      title: f.t('sending.unopened', { count: ids.length }),
      caption:
        first.date === today
          ? f.t('sending.fromToday')
          : f.t('sending.since', { day: f.day(first.date) }),
      opens: ['ReceiptQueue'],
      putOff: { label: f.t('sending.skipRest'), onPress: () => mark(ids, { skipped: true }) },
    }
  );
}
