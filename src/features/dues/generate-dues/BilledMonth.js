import { partition } from 'es-toolkit';
import { usePaths } from '../../../entities/building/hooks';
import { LastingChoice } from '../../../entities/fee-plan/FeeFields';
import { ShareLine } from '../../../entities/split/ShareLine';
import { TotalBar } from '../../../entities/split/TotalBar';
import { DueDayField } from '../../../entities/unit/day-fields';
import { namesOf } from '../../../entities/unit/names';
import { useRead } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { Card, Footer, List, Loaded, Notice, Page } from '../../../shared/ui';
import { useMissingUnits } from './missing-units';

function MissingUnits({ cycle, units, month, rail }) {
  const f = useFormat();
  const { t } = f;
  const run = useMissingUnits(units, cycle, month);
  const [missing, billed] = partition(units, ({ id }) => id in run.amounts);
  const header = (
    <>
      {rail}
      <Notice>
        {t(missing.length > 0 ? 'dues.someMissing' : 'dues.noneMissing', {
          month: f.cycle(cycle),
          units: namesOf(f, missing),
        })}
      </Notice>
      {missing.length > 0 && (
        <Card>
          <DueDayField value={run.dueDate} onChange={run.setDueDate} />
        </Card>
      )}
    </>
  );
  const line = (unit, place) =>
    unit.id in run.amounts ? (
      <ShareLine
        unit={unit}
        place={place}
        note={month.billed[unit.id] && t('dues.restOfCycle')}
        amount={run.amounts[unit.id]}
        onAmount={(amount) => run.setAmount(unit.id, amount)}
      />
    ) : (
      <ShareLine unit={unit} place={place} note={t('dues.billed')} amount={month.billed[unit.id]} />
    );
  return (
    <>
      <List still header={header} items={[...missing, ...billed]} renderItem={line} />
      <Footer dirty={run.touched}>
        {run.differs && (
          <LastingChoice
            cycle={cycle}
            value={run.fromNowOn}
            onChange={run.setLasts}
            hint={
              run.fromNowOn === null
                ? t('dues.chooseLasting')
                : t('dues.laterTotal', { amount: f.money(run.laterTotal ?? 0) })
            }
          />
        )}
        <TotalBar
          total={run.total}
          caption={t('dues.monthTotal')}
          title={t('dues.generate', { month: f.cycleName(cycle) })}
          disabled={!run.canSave}
          onPress={run.generate}
        />
      </Footer>
    </>
  );
}

/** A cycle that already has its run. Only the units missing from it can be given an amount. */
export function BilledMonth(props) {
  const query = useRead(usePaths().dues('draft'), { period: props.cycle.period });
  if (query.data) return <MissingUnits {...props} month={query.data} />;
  return (
    <Page still>
      {props.rail}
      <Loaded query={query} />
    </Page>
  );
}
