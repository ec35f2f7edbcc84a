import { askReason } from '../../shared/ui';

const OPENING = ['openingFund', 'openedOn', 'openingBalance'];

/** Changing an opening figure is a correction, and takes a reason. Null means "never mind". */
export async function withOpeningReason(t, changes) {
  if (!OPENING.some((name) => name in changes)) return changes;
  const reason = await askReason({
    title: t('building.changeOpening'),
    message: t('building.changeOpeningMessage'),
    action: t('common.save'),
    danger: false,
  });
  return reason && { ...changes, reason };
}
