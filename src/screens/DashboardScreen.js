import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDashboard, useViewer } from '../entities/building/hooks';
import { HowToPay } from '../entities/building/HowToPay';
import { ChoreList } from '../entities/chore/ChoreList';
import { useInbox } from '../entities/notice';
import { UpdateOffer } from '../features/account/update-app/UpdateOffer';
import { useFirstDues } from '../features/buildings/finish-setup/first-dues';
import { useIsPutAway } from '../features/buildings/finish-setup/hooks';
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
import { useCashChore } from '../features/cash/keep-cash-book/chores';
import { useMeterChores } from '../features/dues/read-meters/chores';
import { useNextDues, useUnbilledChores } from '../features/dues/review-dues/chores';
import { useBillsChore } from '../features/expenses/pay-usual-bills/chores';
import { useReceiptsChore } from '../features/payments/pass-on-receipts/hooks';
import { useReviewChore } from '../features/payments/review-payment/chores';
import { TwinCards } from '../features/payments/settle-twins/TwinCards';
import { OpenRepairs } from '../features/repairs/follow-repair/OpenRepairs';
import { useSummaryChore } from '../features/reports/share-month/hooks';
import { LatestEntries } from '../features/units/show-ledger/UnitLedger';
import { useClosingChore } from '../features/year/close-books/chores';
import { useHandoverChore } from '../features/year/hand-over/chores';
import { useFormat } from '../shared/i18n';
import { BannerCap, Button, Frame, IconButton, Loaded, Page, StatusStrips } from '../shared/ui';

/** A feature adds a row with a hook that gives its chores, or nothing. */
function Chores({ dashboard, dues }) {
  const chores = [
    useHandoverChore(dashboard),
    dues && { ...dues, opens: ['Dues'] },
    useUnbilledChores(),
    useMeterChores(),
    useReviewChore(),
    useReceiptsChore(),
    useBillsChore(),
    useCashChore(),
    useSummaryChore(dashboard),
    useClosingChore(),
  ];
  return <ChoreList title={useFormat().t('home.chores')} chores={chores} />;
}

const Cards = memo(function Cards({ dashboard }) {
  const f = useFormat();
  const { navigate } = useNavigation();
  const { can } = useViewer();
  const handover = useHandoverChore(dashboard);
  const { line: dues, hasBegun } = useNextDues();
  const { mayBill } = useFirstDues();
  const isOnSetupCard = !useIsPutAway() && mayBill;
  const isChore = hasBegun && !isOnSetupCard;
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
    <>
      {!can('keepBooks') && <ChoreList chores={[handover]} />}
      {can('keepBooks') && <TwinCards twins={dashboard.twins} />}
      {can('sendMoney') && dashboard.myUnits.map(account)}
      {can('sendMoney') && <FundCard dashboard={dashboard} />}
      {can('sendMoney') && <HowToPay />}
      {dashboard.month.expected !== null && <MonthCard dashboard={dashboard} />}
      {can('keepBooks') && <AdminTiles />}
      {can('keepBooks') && <Chores dashboard={dashboard} dues={isChore && dues} />}
      {can('keepBooks') && <SetupCard />}
      <OpenRepairs />
      {can('seeExpenses') && <LatestExpenses dashboard={dashboard} />}
      {can('readBooks') && <OwnUnits units={dashboard.myUnits} />}
      <Shortcuts first={!isChore && { ...dues, opens: 'Dues' }} />
    </>
  );
});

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

  return (
    <Frame tab>
      <BannerCap />
      <Page top={<HomeBanner bell={bell}>{figures}</HomeBanner>}>
        <UpdateOffer />
        <Loaded query={query}>{(dashboard) => <Cards dashboard={dashboard} />}</Loaded>
      </Page>
      <StatusStrips />
    </Frame>
  );
}
