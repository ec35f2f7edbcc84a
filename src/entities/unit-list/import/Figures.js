import { useFormat } from '../../../shared/i18n';
import { Fact, Money, RowsCard } from '../../../shared/ui';

/** The whole list's sums, to hold beside the totals row of her own sheet. */
export function Figures({ totals }) {
  const { t, number } = useFormat();
  const amount = (name, tone) => [
    name,
    totals[name] > 0 && <Money value={totals[name]} tone={tone} />,
  ];
  const figure = (name) => [name, totals[name] > 0 && number(totals[name])];
  const facts = [
    ...['count', 'areaM2', 'shares'].map(figure),
    amount('fees'),
    figure('owing'),
    amount('debt', 'red'),
    amount('credit', 'blue'),
  ];
  return (
    <RowsCard title={t('unitList.check')}>
      {facts.map(
        ([name, value]) =>
          value && (
            <Fact key={name} name={t(`unitList.figure.${name}`)}>
              {value}
            </Fact>
          ),
      )}
    </RowsCard>
  );
}
