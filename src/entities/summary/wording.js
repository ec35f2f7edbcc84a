import { paragraphs } from '../sending/wording';

// A summary is `{ subtitle, headline, totals, bars, paid, all, unpaid }`. A figure in it is
// `{ name, amount, tone }`, and one of `unpaid` is `{ label, amount }`.

export const thanksWords = (f, { paid, all }) =>
  paid > 0 && f.t(paid === all ? 'sending.group.allPaid' : 'sending.group.paidOf', { paid, all });

export function summaryText(f, building, summary) {
  const { subtitle, headline, totals, bars, unpaid } = summary;
  const line = ({ name, amount }) => `${name}: ${f.money(amount)}`;
  const listed = (title, figures) =>
    figures.length > 0 && [`${title}:`, ...figures.map((one) => `- ${line(one)}`)].join('\n');
  return paragraphs(
    `*${building.name}*\n${subtitle}`,
    [`*${line(headline)}*`, ...totals.map(line)].join('\n'),
    listed(f.t('sending.group.spentOn'), bars),
    thanksWords(f, summary),
    listed(
      f.t('sending.group.unpaid'),
      unpaid.map(({ label, amount }) => ({ name: f.unit(label), amount })),
    ),
  );
}

/** Of these `{ unitId, amount }`, those to name. Money that is on its way counts as paid. */
export const stillUnpaid = (debts, unitsById) =>
  debts
    .filter(({ unitId }) => unitsById[unitId])
    .map(({ unitId, amount }) => {
      const { label, pending = 0, waitingAmount = 0 } = unitsById[unitId];
      return { label, amount: amount - pending - waitingAmount };
    })
    .filter(({ amount }) => amount > 0);
