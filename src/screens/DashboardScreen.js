import { useDashboard } from '../entities/building/hooks';
import { AdminTiles } from '../features/buildings/show-dashboard/AdminTiles';
import { FundFigures, HomeBanner } from '../features/buildings/show-dashboard/HomeBanner';
import { MonthCard } from '../features/buildings/show-dashboard/MonthCard';
import { BannerCap, Frame, Loaded, Page, StatusStrips } from '../shared/ui';

export function DashboardScreen() {
  const query = useDashboard();
  return (
    <Frame tab>
      <BannerCap />
      <Page top={<HomeBanner>{query.data && <FundFigures dashboard={query.data} />}</HomeBanner>}>
        <Loaded query={query}>{(dashboard) => <MonthCard dashboard={dashboard} />}</Loaded>
        <AdminTiles />
      </Page>
      <StatusStrips />
    </Frame>
  );
}
