import { useDashboard, useViewer } from '../entities/building/hooks';
import { HowToPay } from '../entities/building/HowToPay';
import { useInbox } from '../entities/notice';
import { UpdateOffer } from '../features/account/update-app/UpdateOffer';
import { SetupCard } from '../features/buildings/finish-setup/SetupCard';
import { AdminTiles } from '../features/buildings/show-dashboard/AdminTiles';
import { BalanceBanner } from '../features/buildings/show-dashboard/BalanceBanner';
import {
  FundCard,
  LatestExpenses,
  OwnUnits,
  Shortcuts,
} from '../features/buildings/show-dashboard/cards';
import { FundFigures, HomeBanner } from '../features/buildings/show-dashboard/HomeBanner';
import { MonthCard } from '../features/buildings/show-dashboard/MonthCard';
import { UnbilledNotices } from '../features/dues/review-dues/UnbilledNotices';
import { BillsLeft } from '../features/expenses/pay-usual-bills/BillsLeft';
import { TwinCards } from '../features/payments/settle-twins/TwinCards';
import { OpenRepairs } from '../features/repairs/follow-repair/OpenRepairs';
import { LatestEntries } from '../features/units/show-ledger/UnitLedger';
import { YearEnded } from '../features/year/close-books/YearEnded';
import { HandoverNews } from '../features/year/hand-over/HandoverNews';
import { useFormat } from '../shared/i18n';
import { BannerCap, Button, Frame, IconButton, Loaded, Page, StatusStrips } from '../shared/ui';

export function DashboardScreen({ navigation: { navigate } }) {
  const f = useFormat();
  const query = useDashboard();
  const { can } = useViewer();
  const count = useInbox().data?.unread ?? 0;
  const bell = (
    <IconButton
      icon="bell-outline"
      tone="onBanner"
      count={count}
      label={f.t('notices.bell', { number: count })}
      onPress={() => navigate('Inbox')}
    />
  );
  const figures =
    query.data &&
    (can('readBooks') ? (
      <FundFigures dashboard={query.data} />
    ) : (
      <BalanceBanner units={query.data.myUnits} />
    ));

  const account = ({ id: unitId, label }, _, all) => (
    <LatestEntries
      key={unitId}
      unitId={unitId}
      title={all.length > 1 ? f.unit(label) : f.t('home.myAccount')}
      aside={
        <Button
          look="plain"
          title={f.t('ledger.statement')}
          onPress={() => navigate('Unit', { unitId })}
        />
      }
    />
  );
  return (
    <Frame tab>
      <BannerCap />
      <Page top={<HomeBanner bell={bell}>{figures}</HomeBanner>}>
        <UpdateOffer />
        <Loaded query={query}>
          {(dashboard) => (
            <>
              {dashboard.handover && <HandoverNews handover={dashboard.handover} />}
              {can('keepBooks') && <TwinCards twins={dashboard.twins} />}
              {can('sendMoney') && dashboard.myUnits.map(account)}
              {can('sendMoney') && <FundCard dashboard={dashboard} />}
              {can('sendMoney') && <HowToPay />}
              {dashboard.month.expected !== null && <MonthCard dashboard={dashboard} />}
              {can('keepBooks') && <UnbilledNotices />}
              {can('keepBooks') && <AdminTiles />}
              {can('keepBooks') && <SetupCard />}
              {can('keepBooks') && <BillsLeft />}
              {can('keepBooks') && <YearEnded />}
              <OpenRepairs />
              {can('seeExpenses') && <LatestExpenses dashboard={dashboard} />}
              {can('readBooks') && <OwnUnits units={dashboard.myUnits} />}
              <Shortcuts />
            </>
          )}
        </Loaded>
      </Page>
      <StatusStrips />
    </Frame>
  );
}
