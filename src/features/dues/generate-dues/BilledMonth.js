import { pick, sum } from 'es-toolkit';
import { useState } from 'react';
import { usePaths } from '../../../entities/building/hooks';
import { ShareLine } from '../../../entities/split/ShareLine';
import { TotalBar } from '../../../entities/split/TotalBar';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { Footer, List, Loaded, Notice, useFinish } from '../../../shared/ui';
import { generateDues } from './api';
import { useDuesDraft } from './hooks';

/** A month that already has its run. Only the units missing from it can be given an amount. */
export function BilledMonth({ period, units, rail }) {
  const { t, month, monthName } = useFormat();
  const paths = usePaths();
  const finish = useFinish();
  const draft = useDuesDraft(period);
  const [id] = useState(newId);
  const [added, setAdded] = useState({});
  const billed = draft.data?.billed;
  const missing = units.filter((unit) => !billed?.[unit.id]);

  async function generate() {
    const customAmounts = pick(
      { ...added, ...billed },
      units.map((unit) => unit.id),
    );
    const run = {
      id,
      period,
      splitMode: 'custom',
      customAmounts,
      total: sum(Object.values(customAmounts)),
    };
    await generateDues(paths, run, sum(Object.values(added)), draft.data.version);
    finish();
  }

  const total = sum(Object.values({ ...added, ...billed }));
  const header = (
    <>
      {rail}
      {billed && (
        <Notice>
          {t(missing.length > 0 ? 'dues.someMissing' : 'dues.noneMissing', {
            month: month(period),
          })}
        </Notice>
      )}
    </>
  );
  const line = (unit, place) =>
    billed[unit.id] ? (
      <ShareLine unit={unit} place={place} note={t('dues.billed')} amount={billed[unit.id]} />
    ) : (
      <ShareLine
        unit={unit}
        place={place}
        amount={added[unit.id] ?? 0}
        onAmount={(amount) => setAdded({ ...added, [unit.id]: amount })}
      />
    );
  return (
    <>
      <List
        still
        header={header}
        items={billed ? [...missing, ...units.filter((unit) => billed[unit.id])] : []}
        empty={<Loaded query={draft}>{() => null}</Loaded>}
        renderItem={line}
      />
      <Footer dirty={Object.keys(added).length > 0}>
        {billed && (
          <TotalBar
            total={total}
            caption={t('dues.monthTotal')}
            title={t('dues.generate', { month: monthName(period) })}
            disabled={!(total > 0)}
            onPress={generate}
          />
        )}
      </Footer>
    </>
  );
}
