import { useFormat } from '../i18n';
import { IconButton } from './Button';
import { Row } from './layout';
import { Text } from './Text';

/** A title between "earlier" and "later" arrows. `onStep` gets -1 or 1. */
export function Stepper({ title, onStep, atStart, atEnd }) {
  const { t } = useFormat();
  return (
    <Row gap="none">
      <IconButton
        icon="chevron-left"
        label={t('common.before', { title })}
        disabled={atStart}
        onPress={() => onStep(-1)}
      />
      <Text grow variant="heading" align="center" aria-live="polite">
        {title}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('common.after', { title })}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
