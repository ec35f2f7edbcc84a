import { StyleSheet } from 'react-native';
import { useFormat } from '../../shared/i18n';
import { Button, Caption, Money, Row, Stack } from '../../shared/ui';

/** A footer's total, beside the button that saves it. It says when its `split` leaves units out. */
export function TotalBar({ total, caption, split, ...button }) {
  const { t } = useFormat();
  const counts = split?.previewed && {
    paying: Object.keys(split.previewed).length,
    all: split.units.length,
  };
  const usual = counts?.paying < counts?.all ? t('split.totalOfSome', counts) : t('common.total');
  return (
    <Row wrap gap="md">
      <Stack gap="none" style={styles.total}>
        <Caption>{caption ?? usual}</Caption>
        <Money value={total || 0} variant="heading" />
      </Stack>
      <Button writes {...button} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 }, button: { flexGrow: 2 } });
