import { useFormat } from '../../shared/i18n';
import { Button } from '../../shared/ui';
import { useVoid } from './hooks';

export function VoidButton({ what, path, about, seen }) {
  const voidIt = useVoid();
  return (
    <Button
      writes
      look="danger"
      icon="cancel"
      title={useFormat().t(`corrections.void.${what}`)}
      onPress={() => voidIt(what, path, about, seen)}
    />
  );
}
