import { useEffect, useState } from 'react';
import { useFormat } from '../../../shared/i18n';
import { entryStorageOf } from '../../../shared/outbox/entry-storage';
import { useSession } from '../../../shared/session';
import { durable } from '../../../shared/storage/durable';
import { Notice } from '../../../shared/ui';

/** After the server has ended a session: why the user is here, and what waits for them. */
export function EndedNotice() {
  const { t } = useFormat();
  const userId = useSession((state) => state.endedFor);
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (userId)
      entryStorageOf(durable, userId)
        .read()
        .then((entries) => setCount(entries.filter(({ sentAt }) => !sentAt).length));
  }, [userId]);
  if (!userId) return null;
  const waiting = count > 0 ? [t('outbox.keptForYou', { count })] : [];
  return <Notice tone="orange">{[t('outbox.sessionEnded'), ...waiting].join(' ')}</Notice>;
}
