import { useFormat } from '../../shared/i18n';
import { lookIn } from '../../shared/theme';
import { Chip, WaitingChip } from '../../shared/ui';

const LOOK = {
  confirmed: { tone: 'green', icon: 'check' },
  pending: { tone: 'orange', icon: 'clock-outline' },
  rejected: { tone: 'red', icon: 'close-circle-outline' },
  voided: { tone: 'red', icon: 'cancel' },
  withdrawn: { tone: 'grey', icon: 'undo' },
};

/** A payment that will never count. */
export const isDead = ({ status }) => ['rejected', 'voided', 'withdrawn'].includes(status);

export function PaymentChip({ payment: { status, waiting } }) {
  const { t } = useFormat();
  return waiting ? (
    <WaitingChip />
  ) : (
    <Chip {...lookIn(LOOK, status)} title={t(`payments.status.${status}`)} />
  );
}
