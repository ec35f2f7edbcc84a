import { LIMITS, addMonths, periodsBetween, usualFee } from '@sullam/ledger';
import { useMemo } from 'react';
import { useFormat } from '../../../shared/i18n';
import { Button, Caption, List, Notice, Sheet, askingToClose, confirm } from '../../../shared/ui';
import { DraftLine, totalsText } from '../DraftLine';
import { draftsFrom } from '../drafts';
import { Figures } from './Figures';
import { useUnitImport } from './hooks';
import { Problems } from './Problems';
import { Questions, isAnswered } from './Questions';
import { Reading } from './Reading';
import { Source } from './Source';

/** Where the list and a building that exists already do not meet. */
function Mismatches({ result: { through, totals }, terms }) {
  const { t, months } = useFormat();
  const gap = through && !terms.isNew ? periodsBetween(addMonths(through, 1), terms.through) : [];
  return (
    <>
      {gap.length > 0 && (
        <Notice tone="orange">{t('unitList.gap', { months: months(gap) })}</Notice>
      )}
      {terms.hasPlan && totals.fees > 0 && <Notice>{t('unitList.planStays')}</Notice>}
    </>
  );
}

export function ImportSheet({ building, units, terms, onDone, onClose }) {
  const f = useFormat();
  const { t } = f;
  const reading = useUnitImport(building, terms.latest);
  const { source, result } = reading;
  const isReady = Boolean(result?.units.length) && isAnswered(reading);
  const drafts = useMemo(
    () => (isReady ? draftsFrom(result, units, terms) : []),
    [isReady, result, units, terms],
  );
  const known = new Set(units.map(({ id }) => id));
  const added = drafts.filter(({ id }) => !known.has(id)).length;
  const isTooMany = units.length + added > LIMITS.units;

  async function add() {
    const { problems, through, cycleMonths } = result;
    const question = {
      title: t('unitList.badCells', { count: problems.length }),
      message: t('unitList.withoutBadCells'),
      action: t('common.continue'),
    };
    if (problems.length > 0 && !(await confirm(question))) return;
    onDone(drafts, { through, cycleMonths, fee: usualFee(result.units) });
    onClose();
  }
  const leave = askingToClose(t, source.text || result, onClose);

  const header = (
    <>
      <Source {...reading} />
      {result && (
        <>
          <Questions key={result.sheet} {...reading} />
          <Problems {...reading} />
          <Mismatches result={result} terms={terms} />
          <Reading {...reading} />
        </>
      )}
      {isTooMany && <Notice tone="red">{f.error({ code: 'too_many_units' })}</Notice>}
      {isReady && drafts.length === 0 && <Notice tone="green">{t('unitList.nothingNew')}</Notice>}
    </>
  );
  const action = f.facts(
    added > 0 && t('unitList.add', { count: added }),
    drafts.length > added && t('unitList.update', { count: drafts.length - added }),
  );
  const footer = (
    <>
      {result?.units.length > 0 && (
        <Caption align="center">
          {isReady ? totalsText(f, result.units) : t('unitList.answerFirst')}
        </Caption>
      )}
      <Button
        title={action || t('units.add')}
        disabled={drafts.length === 0 || isTooMany}
        onPress={add}
      />
    </>
  );
  return (
    <Sheet list title={t('unitList.import')} onClose={leave} footer={footer}>
      <List
        still
        header={header}
        items={drafts}
        keyOf={(unit) => unit.label}
        renderItem={(unit, place) => <DraftLine balanceAtEnd unit={unit} place={place} />}
        footer={isReady && <Figures totals={result.totals} />}
      />
    </Sheet>
  );
}
