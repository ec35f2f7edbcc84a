import { isListed, periodOf, totalsOf } from '@sullam/ledger';
import { countBy } from 'es-toolkit';
import { latestExpenses } from '../expenses/reading.js';
import { allUnits } from '../units/lookup.js';
import { ownUnits, standingsOf, withStandingField } from '../units/standings.js';

const WITHHELD = {
  totalArrears: null,
  totalCredit: null,
  expected: null,
  collected: null,
  statusCounts: null,
};

async function figuresOf(ctx) {
  const { viewer } = ctx;
  if (!viewer.seesReports) return WITHHELD;
  const units = await allUnits(ctx, withStandingField(ctx, ['id', 'archived'], 'figures'));
  const standings = await standingsOf(ctx, units, 'figures');
  const listed = standings
    .map(({ balance, status }, i) => ({
      id: units[i].id,
      archived: units[i].archived,
      balance,
      status,
    }))
    .filter(isListed);
  if (!viewer.seesTotals(listed)) return WITHHELD;
  const statusCounts = viewer.seesOtherUnits ? countBy(listed, ({ status }) => status) : null;
  return { ...totalsOf(standings), statusCounts };
}

export async function showDashboard(ctx) {
  const [{ expected, collected, ...figures }, myUnits, latest] = await Promise.all([
    figuresOf(ctx),
    ownUnits(ctx),
    latestExpenses(ctx),
  ]);
  return {
    fundBalance: ctx.building.fundBalance,
    ...figures,
    month: { period: periodOf(ctx.today), expected, collected },
    latestExpenses: latest,
    myUnits,
  };
}
