import { isListed, periodOf, shownStatusOf, totalsOf } from '@sullam/ledger';
import { countBy } from 'es-toolkit';
import { latestExpenses } from '../expenses/reading.js';
import { handoverNews } from '../handovers/reading.js';
import { unsettledTwins } from '../payments/twins.js';
import { allUnits } from '../units/lookup.js';
import { ownUnits } from '../units/reading.js';
import { fundTrend } from './trend.js';

const WITHHELD = {
  totalArrears: null,
  totalCredit: null,
  expected: null,
  collected: null,
  statusCounts: null,
};

export async function figuresOf(ctx) {
  const { viewer } = ctx;
  if (!viewer.can('seeReports')) return WITHHELD;
  const units = await allUnits(ctx, ['id', 'archived', 'standing']);
  const listed = units
    .map(({ id, archived, standing: { balance, status, caption } }) => ({
      id,
      archived,
      balance,
      status: shownStatusOf({ status, caption }),
    }))
    .filter(isListed);
  if (!viewer.seesTotals(listed)) return WITHHELD;
  const statusCounts = viewer.can('seeOtherUnits') ? countBy(listed, ({ status }) => status) : null;
  return { ...totalsOf(units.map(({ standing }) => standing)), statusCounts };
}

export async function showDashboard(ctx) {
  const [{ expected, collected, ...figures }, myUnits, latest, twins, handover] = await Promise.all(
    [figuresOf(ctx), ownUnits(ctx), latestExpenses(ctx), unsettledTwins(ctx), handoverNews(ctx)],
  );
  return {
    fundBalance: ctx.viewer.can('seeFund') ? ctx.building.fundBalance : null,
    fundTrend: await fundTrend(ctx),
    ...figures,
    month: { period: periodOf(ctx.today), expected, collected },
    latestExpenses: latest,
    myUnits,
    twins,
    handover,
  };
}
