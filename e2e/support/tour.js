import { readFileSync } from 'node:fs';
import { cashTourOf } from './cash-tour.js';
import { sendingTourOf } from './sending-tour.js';
import { yearTourOf } from './year-tour.js';

/** The app's own words for a key, so that one tour can be walked in either language. */
export const wordsIn = (language) => (key) => {
  const [area, ...path] = key.split('.');
  const words = JSON.parse(
    readFileSync(new URL(`../../src/shared/i18n/${language}/${area}.json`, import.meta.url)),
  );
  return path.reduce((node, name) => node[name], words);
};

const taps =
  (...steps) =>
  async (phone, t) => {
    for (const [key, role] of steps.map((step) => step.split(' '))) await phone.tap(t(key), role);
  };

const fromTenant =
  (...steps) =>
  async (phone, t) => {
    await phone.tap('مها عبد الرحمن');
    await taps(...steps)(phone, t);
  };

const firstUnpaidCell = async (phone, t) => {
  await phone.tab(t('notebook.title'));
  await phone.page
    .getByRole('button', { name: t('notebook.state.owed') })
    .nth(1)
    .click();
};

const collectFromAll = async (phone, t) => {
  await taps('notebook.title tab', 'notebook.selectOwing')(phone, t);
  await phone.tap(t('notebook.collectSum_other').split(' ')[0]);
};

/** Every screen and sheet of the demo, as `[name, who, address, steps?]`. */
export async function tourOf(demo, newcomer) {
  const { treasurer: b, resident, owner, expired, kuwait, nile } = demo;
  const first = async (path) => (await b.get(path)).items[0].id;
  const unit = (label) => `unit?unitId=${b.ids[label]}`;
  const people = (label) => `households?unitId=${b.ids[label]}`;
  const payment = async (query) => `receipt?paymentId=${await first(`/payments?${query}`)}`;
  const [meterBill] = (await nile.get('/meter-bills')).items;
  const expenseId = await first('/expenses');
  return [
    ['sign-in', {}, 'sign-in'],
    ['picker-empty', { person: newcomer }, 'building-picker'],
    ['building-setup', { person: newcomer }, 'building-setup'],
    ['join', { person: newcomer }, 'join'],
    [
      'join-preview',
      { person: newcomer },
      `join?code=${(await b.get('/invites')).items[0].code}`,
      (phone) => phone.sees(b.building.name),
    ],
    ['picker', b, 'building-picker'],
    ['dashboard', b, 'dashboard'],
    ['units', b, 'units'],
    ['arrears', b, 'units?filter=owing'],
    ['notebook', b, 'units', taps('notebook.title tab')],
    ['collect', b, 'units', firstUnpaidCell],
    ['round', b, 'units', collectFromAll],
    ['unit', b, unit(3)],
    ['statement', b, unit(3), taps('ledger.statement')],
    ['calendar', b, unit(3), taps('ledger.statement', 'common.from')],
    ['remind', b, unit(2), taps('reminders.remind')],
    ['refund', b, unit(4), taps('corrections.refund')],
    ['unit-let', b, unit(18)],
    ['people', b, people(18)],
    ['people-sale', b, people(8)],
    ['people-menu', b, people(18), fromTenant()],
    ['rename-tenant', b, people(18), fromTenant('units.households.rename')],
    ['tenant-leaves', b, people(18), fromTenant('units.households.leaves')],
    ['change-tenant', b, people(3), taps('units.households.changeTenant')],
    ['change-owner', b, people(7), taps('units.households.changeOwner')],
    ['clearance', b, people(8), (phone) => phone.tap('C-2027-0001')],
    ['edit-unit', b, `edit-${unit(11)}`],
    ['unit-directory', b, 'unit-directory'],
    ['add-units', b, 'add-units'],
    ['generate-units', b, 'add-units', taps('unitList.generate', 'unitList.by.floors tab')],
    [
      'import-units',
      b,
      'add-units',
      async (phone, t) => {
        await phone.tap(t('unitList.import'));
        await phone.type(
          t('unitList.pasteHere'),
          'الشقة\tالمالك\tالمتأخرات\n31\tنبيل حمدي\t1,500\n32\tSara Lee\t2.500',
        );
      },
    ],
    ['type-names', b, 'add-units', taps('unitList.fromPaper')],
    ['type-debts', b, 'add-units', taps('unitList.fromPaper', 'unitList.typing.debt tab')],
    ['dues', b, 'dues'],
    ['dues-by-area', kuwait, 'dues'],
    ['dues-billed', b, 'dues?period=2027-05'],
    ['fee-plan', b, 'fee-plan'],
    ['fee-plan-empty', expired, 'fee-plan'],
    ['fee-history', b, 'fee-plan', taps('feePlan.history')],
    ['change-fee', b, 'change-fee'],
    ['unit-type', b, `unit-type?typeId=${await first('/unit-types')}`],
    ['unit-group', b, `unit-group?groupId=${await first('/unit-groups')}`],
    ['unit-order', b, 'unit-order'],
    ['add-charge', b, unit(3), taps('dues.addCharge')],
    ['archive-unit', b, `edit-${unit(11)}`, taps('units.archive')],
    ['meter-readings', nile, `meter-readings?name=${meterBill.name}`],
    ['meter-bills', nile, 'meter-bills'],
    ['meter-bill', nile, `meter-bill?billId=${meterBill.id}`],
    ['correct-dues', b, 'correct-dues?period=2027-05'],
    ['dues-history', b, 'dues-history'],
    ['dues-month', b, 'dues-month?period=2027-05'],
    ['void', b, 'dues-month?period=2027-05', taps('corrections.void.dues')],
    ['record-payment', b, `record-payment?unitId=${b.ids[2]}`],
    ['choose-unit', b, 'record-payment'],
    ['review', b, 'payment-review'],
    ['payment-book', b, 'payment-book'],
    ['receipt', b, await payment(`unitId=${b.ids[4]}`)],
    ['reissue', b, await payment(`unitId=${b.ids[4]}`), taps('payments.reissue.title')],
    ['receipt-voided', b, await payment('status=voided')],
    ['payment-pending', owner, await payment('status=pending')],
    ['check-receipt', b, 'check-receipt'],
    ['expenses', b, 'expenses'],
    ['expense', b, `expense?expenseId=${expenseId}`],
    ['photo', b, `expense?expenseId=${expenseId}`, taps('photos.view')],
    ['edit-expense', b, `edit-expense?expenseId=${expenseId}`],
    ['record-expense', b, 'record-expense', taps('expenses.save')],
    ['record-income', b, 'record-income'],
    ['report-year', b, 'reports', taps('reports.span.year tab')],
    ['report-month', b, 'reports'],
    ['report-export', b, 'reports', taps('reports.exportPdf')],
    ['recurring', b, 'recurring'],
    ['rule', b, `rule?ruleId=${await first('/recurring-charges')}`],
    ['new-rule', b, 'edit-rule'],
    ['collection', b, `collection?collectionId=${await first('/collections')}`],
    ['new-collection', b, 'new-collection'],
    ['members', b, 'members'],
    ['member', b, `member?membershipId=${resident.building.membershipId}`],
    [
      'step-down',
      b,
      `member?membershipId=${b.building.membershipId}`,
      taps('members.role.auditor radio', 'common.save'),
    ],
    ['invites', b, 'members', taps('invites.title tab')],
    [
      'invite-code',
      b,
      'members',
      async (phone, t) => {
        await phone.tab(t('invites.title'));
        await phone.page.getByText(/[A-Z\d]{4}-[A-Z\d]{4}/).click();
      },
    ],
    ['invite', b, 'invite', taps('members.role.resident radio')],
    [
      'invite-replacing',
      b,
      `invite?role=resident&unitId=${b.ids[3]}`,
      taps('invites.replaces radio'),
    ],
    ['visibility', b, 'visibility'],
    ['activity', b, 'activity'],
    ['settings', b, 'preferences'],
    ['building-details', b, 'building-details'],
    ['account', b, 'account'],
    ['delete-account', b, 'delete-account'],
    ['successor', b, 'delete-account', taps('account.successor')],
    ['notice-settings', b, 'notice-preferences'],
    ['sync', b, 'outbox'],
    ['subscription', kuwait, 'subscription'],
    ['close-building', kuwait, 'preferences', taps('building.close')],
    ['dashboard-trial', kuwait, 'dashboard'],
    ['read-only', expired, 'dashboard'],
    ['expenses-empty', expired, 'expenses'],
    ['resident-home', resident, 'dashboard'],
    ['owner-home', owner, 'dashboard'],
    ['owner-pay', owner, 'record-payment?several=1'],
    ['resident-unit', resident, unit(3)],
    ['resident-pay', resident, 'record-payment'],
    ['inbox', resident, 'inbox'],
    ...(await sendingTourOf(demo, taps)),
    ...(await cashTourOf(demo, taps)),
    ...yearTourOf(demo, taps),
  ];
}
