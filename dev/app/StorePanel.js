import { Button, StyleSheet, Text, View } from 'react-native';
import { useFakeStore } from './fake-billing';

const OUTCOMES = { active: 'Succeed', cancel: 'Be cancelled', fail: 'Fail', expired: 'Be expired' };

/** Opens where a real store's payment sheet would, to choose how the purchase ends. */
export function StorePanel() {
  const decide = useFakeStore((state) => state.decide);
  return (
    decide && (
      <View style={styles.panel}>
        <Text style={styles.title}>Pretend store: this purchase should…</Text>
        {Object.entries(OUTCOMES).map(([outcome, title]) => (
          <Button key={outcome} title={title} color="#92400e" onPress={() => decide(outcome)} />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    gap: 8,
    padding: 24,
    backgroundColor: '#fef3c7',
  },
  title: { fontSize: 16, fontWeight: 'bold', textAlign: 'center' },
});
