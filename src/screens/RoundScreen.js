import { HomeBanner } from '../features/buildings/show-dashboard/HomeBanner';
import { Doors } from '../features/cash/walk-round/Doors';
import { HeldCash } from '../features/cash/walk-round/HeldCash';
import { CollectSheet } from '../features/payments/record-payment/CollectSheets';
import { BannerCap, Frame, StatusStrips, useSheet } from '../shared/ui';

/** A collector's home. */
export function RoundScreen() {
  const [sheet, show] = useSheet();
  return (
    <Frame tab>
      <BannerCap />
      <HomeBanner>
        <HeldCash />
      </HomeBanner>
      <Doors onCollect={(unit) => show(CollectSheet, { unit })} />
      <StatusStrips />
      {sheet}
    </Frame>
  );
}
