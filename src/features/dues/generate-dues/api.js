import { save } from '../../../shared/outbox';
import { toast } from '../../../shared/ui';

function announce({ created, skipped }) {
  const say = ({ t, facts }) =>
    facts(
      t('dues.created', { count: created }),
      skipped > 0 && t('dues.skipped', { number: skipped }),
    );
  toast(say, { tone: created > 0 ? 'green' : 'blue' });
}

export const generateDues = (paths, run, total) =>
  save(
    {
      kind: 'dues',
      path: paths.dues(),
      body: run,
      about: { period: run.period, amount: total },
      edit: ['Dues'],
    },
    { onSent: announce },
  );
