import { useFormat } from '../../shared/i18n';
import { save } from '../../shared/outbox';
import { askReason } from '../../shared/ui';

/** Gives `voidIt(what, path, about)`, which asks for the reason and says whether it went ahead. */
export function useVoid() {
  const { t } = useFormat();
  return async (what, path, about) => {
    const title = t(`corrections.void.${what}`);
    const reason = await askReason({
      title,
      message: t(`corrections.effect.${what}`),
      action: t('corrections.voidIt'),
    });
    if (reason)
      await save({
        kind: 'void',
        path: `${path}/void`,
        body: { reason },
        about: { ...about, what },
      });
    return Boolean(reason);
  };
}
