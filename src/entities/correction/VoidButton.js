import { useFormat } from '../../shared/i18n';
import { Button } from '../../shared/ui';
import { useVoid } from './hooks';

/** `title` is a shorter one, for where the whole has no room. */
export function VoidButton({ what, path, about, seen, warning, title }) {
  const voidIt = useVoid();
  const label = useFormat().t(`corrections.void.${what}`);
  return (
    <Button
      writes
      look="danger"
      icon="cancel"
      label={label}
      title={title ?? label}
      onPress={() => voidIt(what, path, about, seen, warning)}
    />
  );
}
