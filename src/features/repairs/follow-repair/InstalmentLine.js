import { StyleSheet, View } from 'react-native';
import { UnitLine } from '../../../entities/unit/parts';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { radius, useColors } from '../../../shared/theme';
import { Caption, Icon, Row, WaitingChip } from '../../../shared/ui';
import { shareWords } from './wording';

export const MOST_BESIDE = 3;

function lookOf({ amount, left, dueDate }, today) {
  if (amount === 0) return { name: 'minus', tone: 'grey' };
  if (left === 0) return { name: 'check', tone: 'green' };
  return dueDate <= today
    ? { name: 'exclamation', tone: 'red' }
    : { name: 'clock-outline', tone: 'grey' };
}

/** A unit's share of a repair, with a mark for each instalment. Its caption says the same in words. */
export function InstalmentLine({ share, waitingAmount, onPress }) {
  const f = useFormat();
  const today = useToday();
  const { tones } = useColors();
  const isBeside = share.instalments.length <= MOST_BESIDE;
  const marks = (
    <Row aria-hidden wrap={!isBeside} style={styles.marks}>
      {share.instalments.map((instalment) => {
        const look = lookOf(instalment, today);
        return (
          <View
            key={instalment.dueDate}
            style={[styles.mark, { backgroundColor: tones[look.tone].fill }]}
          >
            <Icon size={16} {...look} />
          </View>
        );
      })}
    </Row>
  );
  const below = (
    <>
      <Caption tone={share.late > 0 ? 'red' : 'muted'}>{shareWords(f, share)}</Caption>
      {waitingAmount > 0 && <WaitingChip amount={waitingAmount} />}
      {!isBeside && marks}
    </>
  );
  return <UnitLine unit={share} below={below} end={isBeside && marks} onPress={onPress} />;
}

const styles = StyleSheet.create({
  marks: { gap: 4 },
  mark: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
