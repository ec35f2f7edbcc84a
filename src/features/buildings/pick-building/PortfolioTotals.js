import { sumOf } from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../shared/i18n';
import { InCurrency } from '../../../shared/i18n/LocaleProvider';
import { space } from '../../../shared/theme';
import { Bar, Caption, Money, Row, RowsCard, Stack } from '../../../shared/ui';

/** A building's arrears, and the share of this month's dues that is in. */
export function Collected({ totals: { totalArrears, expected, collected } }) {
  const { t, money } = useFormat();
  return (
    <Stack gap="xxs">
      {expected > 0 && <Bar value={collected} of={expected} />}
      <Row spread wrap gap="none">
        <Caption tone={totalArrears > 0 ? 'red' : 'muted'}>
          {totalArrears > 0
            ? t('portfolio.arrears', { amount: money(totalArrears) })
            : t('portfolio.noArrears')}
        </Caption>
        {expected > 0 && (
          <Caption>
            {t('portfolio.collected', { percent: Math.floor((100 * collected) / expected) })}
          </Caption>
        )}
      </Row>
    </Stack>
  );
}

function CurrencyTotal({ buildings }) {
  const { t } = useFormat();
  const total = (name) => sumOf(buildings, ({ totals }) => totals[name]);
  const totals = Object.fromEntries(
    ['totalArrears', 'expected', 'collected'].map((name) => [name, total(name)]),
  );
  return (
    <Stack gap="xxs" style={styles.total}>
      <Row spread wrap gap="none">
        <Caption>{t('portfolio.funds', { count: buildings.length })}</Caption>
        <Money variant="title" value={sumOf(buildings, ({ fundBalance }) => fundBalance)} />
      </Row>
      <Collected totals={totals} />
    </Stack>
  );
}

/** For someone who keeps several buildings. Currencies are never added together. */
export function PortfolioTotals({ buildings }) {
  const { t } = useFormat();
  const kept = buildings.filter(({ totals }) => totals);
  if (kept.length < 2) return null;
  return (
    <RowsCard title={t('portfolio.title')}>
      {Object.entries(groupBy(kept, ({ currency }) => currency)).map(([currency, own]) => (
        <InCurrency key={currency} of={own[0]}>
          <CurrencyTotal buildings={own} />
        </InCurrency>
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({ total: { paddingVertical: space.sm } });
