import { StyleSheet } from 'react-native';
import { useFormat } from '../../shared/i18n';
import { Button, Caption, Money, Row, Stack } from '../../shared/ui';

/** A footer's total, beside the button that saves it. */
export function TotalBar({ total, caption, ...button }) {
  const { t } = useFormat();
  return (
    <Row wrap gap="md">
      <Stack gap="none" style={styles.total}>
        <Caption>{caption ?? t('common.total')}</Caption>
        <Money value={total || 0} variant="heading" />
      </Stack>
      <Button writes {...button} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 }, button: { flexGrow: 2 } });
