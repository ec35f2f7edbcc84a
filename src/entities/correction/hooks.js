import { useFormat } from '../../shared/i18n';
import { askReason } from '../../shared/ui';
import { voidEntry } from './api';

/**
 * Gives `voidIt(what, path, about, seen, warning)`, which asks for the reason and says whether it went
 * ahead. `seen` holds what someone else could change meanwhile, as the user saw it.
 */
export function useVoid() {
  const { t } = useFormat();
  return async (what, path, about, seen, warning) => {
    const reason = await askReason({
      title: t(`corrections.void.${what}`),
      message: [t(`corrections.effect.${what}`), warning].filter(Boolean).join('\n\n'),
      action: t('corrections.voidIt'),
    });
    if (reason) await voidEntry(path, { reason, seen }, { ...about, what });
    return Boolean(reason);
  };
}
