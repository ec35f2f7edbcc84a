import { periodName, yearMonths } from '../../../entities/report/wording';
import { figures } from '../../../shared/print/blocks';
import { SERIES } from './terms';

export const periodLine = (f, building, period, { namesPeople }) =>
  f.facts(
    yearMonths(f, building, period) || periodName(f, period),
    namesPeople && f.t('reports.copy.treasurer'),
  );

export function headlineFigures(f, report) {
  const balance = (name, tone) => ({
    name: f.t(`reports.term.${name}`),
    value: f.money(report[name]),
    tone,
  });
  const flows = SERIES.map(({ name, tone, of }) => ({
    name: f.t(`reports.${name}`),
    value: f.money(of(report)),
    tone,
  }));
  return figures([balance('openingBalance', 'grey'), ...flows, balance('closingBalance', 'blue')]);
}

/** A row that is a part of the one above it. */
export const partRow = (title, ...amounts) => [
  '',
  { text: title, tone: 'muted part' },
  ...amounts.map((text) => ({ text, tone: 'muted' })),
];
