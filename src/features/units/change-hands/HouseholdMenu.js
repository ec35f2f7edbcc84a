import { useNavigation } from '@react-navigation/native';
import { isPresentOwner, isTenancy, memberRoleOf } from '@sullam/ledger';
import { useBuilding } from '../../../entities/building/hooks';
import { nameOf } from '../../../entities/household/wording';
import { useFormat } from '../../../shared/i18n';
import { openWhatsApp } from '../../../shared/share/text';
import { MenuSheet, confirm } from '../../../shared/ui';
import { changeHousehold, takeBackHousehold } from './api';
import { LeavingSheet, RenameSheet } from './sheets';

/** An action that cannot be undone, and so repeats its own words as a question. */
const askingFirst = ({ onPress, ...action }) => ({
  ...action,
  onPress: async () =>
    (await confirm({
      title: action.title,
      message: action.caption,
      action: action.title,
      danger: true,
    })) && onPress(),
});

function useMoneyActions({ household, onRefund }) {
  const { t, money } = useFormat();
  const building = useBuilding();
  const { navigate } = useNavigation();
  const { id: householdId, unitId, state, balance, toPay, spare } = household;
  const isSellerOrBuyer = !isTenancy(household) && state !== 'present';
  return [
    (toPay > 0 || isSellerOrBuyer) && {
      icon: 'cash-plus',
      tone: 'green',
      title: t('payments.record'),
      caption: toPay && money(toPay),
      onPress: () => navigate('RecordPayment', { unitId, householdId }),
    },
    balance > 0 && {
      icon: 'cash-refund',
      tone: 'orange',
      title: t('corrections.refund'),
      caption: money(balance),
      onPress: () => onRefund(householdId),
    },
    spare > 0 &&
      state === 'former' &&
      askingFirst({
        icon: 'home-import-outline',
        title: t('units.households.leaveSpare'),
        caption: t('units.households.leaveSpareHint', { amount: money(spare) }),
        onPress: () => changeHousehold(building, household, { leftSpare: true }),
      }),
  ];
}

/** What can be done about one owner or tenant. `show` opens the next sheet. */
export function HouseholdMenu({ show, onClose, onRefund, ...about }) {
  const f = useFormat();
  const { t } = f;
  const building = useBuilding();
  const { navigate } = useNavigation();
  const { household, households } = about;
  const { id, unitId, role, state, phone, firstDay, lastDay } = household;
  const isLast = households.findLast((one) => one.role === role).id === id;
  const isTenant = isTenancy(household);
  const changes = [
    ...useMoneyActions({ household, onRefund }),
    state !== 'former' && {
      icon: 'account-plus-outline',
      tone: 'teal',
      title: t('units.households.invite'),
      onPress: () => navigate('Invite', { unitId, role: memberRoleOf(household), householdId: id }),
    },
    {
      icon: 'pencil-outline',
      title: t('units.households.rename'),
      // The present owner's name and phone are the unit's own.
      onPress: () =>
        isPresentOwner(household) ? navigate('EditUnit', { unitId }) : show(RenameSheet, about),
    },
    isTenant &&
      isLast &&
      state !== 'coming' && {
        icon: 'exit-run',
        tone: 'orange',
        title: t(lastDay ? 'units.households.changeLastDay' : 'units.households.leaves'),
        onPress: () => show(LeavingSheet, about),
      },
    isLast &&
      firstDay &&
      state !== 'former' &&
      askingFirst({
        icon: 'undo',
        tone: 'red',
        title: t('units.households.takeBack'),
        caption: t('units.households.takeBackHint'),
        onPress: () => takeBackHousehold(building, household),
      }),
  ];
  const actions = [
    phone && {
      icon: 'whatsapp',
      tone: 'green',
      title: t('common.whatsApp'),
      caption: f.code(phone),
      onPress: () => openWhatsApp('', phone),
    },
    ...changes.filter(Boolean).map((action) => ({ ...action, writes: true })),
  ];
  return <MenuSheet title={nameOf(f, household)} actions={actions} onClose={onClose} />;
}
