import { firstDuesOf, isTenancy, losesCode, losesUnit, sumOf } from '@sullam/ledger';
import { useFormat } from '../../shared/i18n';
import { useToday } from '../../shared/session/today';
import { Notice } from '../../shared/ui';
import { useBuilding } from '../building/hooks';
import { useInvites, useMembers } from '../member/hooks';
import { endingCodesWords } from '../member/wording';
import { nameOf } from './wording';

function TenantsMoney({ tenancy }) {
  const f = useFormat();
  const { balance } = tenancy;
  const [key, tone] =
    balance < 0 ? ['owes', 'orange'] : balance > 0 ? ['spare', 'blue'] : ['settled', 'green'];
  const values = { name: nameOf(f, tenancy), amount: f.money(Math.abs(balance)) };
  return <Notice tone={tone}>{f.t(`units.households.tenantMoney.${key}`, values)}</Notice>;
}

function UnitsMoney({ unit: { balance, spare, tenants = [] } }) {
  const { t, money } = useFormat();
  const ownersSpare = spare - sumOf(tenants, (tenant) => tenant.spare);
  if (balance < 0)
    return (
      <Notice tone="orange">{t('units.households.unitOwes', { amount: money(-balance) })}</Notice>
    );
  if (ownersSpare > 0)
    return <Notice>{t('units.households.unitSpare', { amount: money(ownersSpare) })}</Notice>;
  return <Notice tone="green">{t('units.households.unitSettled')}</Notice>;
}

function EndingAccess({ household, day }) {
  const f = useFormat();
  const isAhead = day > useToday();
  const members = useMembers().data?.filter((member) => losesUnit(member, household)) ?? [];
  const invites = useInvites().data?.filter((invite) => losesCode(invite, household));
  const values = {
    names: f.list(members.map(({ displayName }) => f.text(displayName))),
    day: f.day(day),
  };
  const lines = [
    members.length > 0 &&
      f.t(isAhead ? 'units.households.accessEndsOn' : 'units.households.accessEnds', values),
    endingCodesWords(f, invites),
  ].filter(Boolean);
  return (
    lines.length > 0 && (
      <Notice tone="orange" icon="account-off-outline">
        {lines.join('\n')}
      </Notice>
    )
  );
}

/** What happens to money and access if the unit's owner or tenant changes on `day`, or nobody follows. */
export function ChangeOfHandsNotes({ unit, households, role, day, nobodyFollows }) {
  const f = useFormat();
  const { cycles } = useBuilding();
  const before = households.findLast((one) => one.role === role);
  const isLet = isTenancy({ role });
  return (
    <>
      {isLet && !nobodyFollows && (
        <Notice>
          {f.t('units.households.duesFrom', { month: f.month(firstDuesOf(day, before, cycles)) })}
        </Notice>
      )}
      {isLet ? before && <TenantsMoney tenancy={before} /> : <UnitsMoney unit={unit} />}
      <EndingAccess household={before ?? { unitId: unit.id, role }} day={day} />
    </>
  );
}
