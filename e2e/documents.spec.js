import { countedLabels, periodsBetween } from '@sullam/ledger';
import { printed, shared } from './support/pdf.js';
import { expect, test } from './support/test.js';
import { wordsIn } from './support/tour.js';

const figure = (minor) => (minor / 100).toLocaleString('en', { minimumFractionDigits: 2 });

test("check 10: the yearly PDF's totals equal the sums of the rows", async ({ open, server }) => {
  const b = await server.building();
  await (await b.admit('owner', ['B'])).transfer('B', 99900);
  for (const [i, period] of periodsBetween('2026-11', '2027-05').entries()) {
    const date = `${period}-03`;
    await Promise.all([
      b.bill(period, 50000),
      b.pay('A', 41111 + i, { date }),
      b.spend(17303 * (i + 1), { date }),
    ]);
  }
  await b.post(`/payments/${(await b.pay('C', 70000)).id}/void`, { reason: 'Slip' });
  const phone = await open(b, { at: '/app/reports' });
  await phone.tab('Year');
  await phone.tap('Export PDF');

  const { text, title } = await printed(phone, 'check-10');
  const sumOf = async (rows) =>
    (await server.sql(`SELECT sum(amount) FROM ${rows} AND date >= '2027-01-01'`))[0].sum;
  expect(text).toContain(
    `Income from units EGP ${figure(await sumOf("payments WHERE status = 'confirmed'"))}`,
  );
  expect(text).toContain(
    `Expenses EGP ${figure(await sumOf('expenses WHERE void_reason IS NULL'))}`,
  );
  expect(title).toBe('Yearly report - 2027 - Jasmine House');
  expect(text).not.toContain('Basem');
  await phone.choose("Treasurer's copy");
  expect((await printed(phone, 'check-10-treasurer')).text).toMatch(/Unit B Basem 3,500/);
});

test('markup and formulas in names stay text, on paper and in the spreadsheet', async ({
  open,
  server,
}) => {
  const b = await server.building({ name: '</title><script>' });
  await b.spend(100, { vendor: '<img src=x onerror=alert(1)>', note: '=1+1' });
  const phone = await open(b, { at: '/app/reports' });
  const saving = phone.page.waitForEvent('download');
  await phone.tap('All to Excel');
  expect((await saving).suggestedFilename()).toBe('Whole ledger - title script.xlsx');
  await phone.tab('Month');
  await phone.tap('Export PDF');
  expect((await printed(phone, 'markup')).text).toContain('<img src=x onerror=alert(1)> · =1+1');
});

const LONG = {
  ar: 'ورثة المرحوم الحاج عبد الرحمن بن عبد العزيز الشمشرجي وشركاهم ',
  en: 'The Heirs of Mohammed Abdul-Wahhab WMW Montgomery and Partners ',
};

for (const language of ['ar', 'en']) {
  for (const count of [4, 200]) {
    test(`every PDF of ${count} units keeps to its pages in ${language}`, async ({
      open,
      server,
    }) => {
      const t = wordsIn(language);
      const nameOf = (i) =>
        count > 4
          ? LONG[language].repeat(1 + (i % 3))
          : LONG[language].split(' ').slice(3, 5).join(' ');
      const b = await server.building({
        name: nameOf(0),
        openingFund: 1e6,
        openedOn: '2027-01-01',
        units: countedLabels(count).map((label, i) => ({ label, ownerName: nameOf(i) })),
      });
      const dues = count > 4 ? 123456789 : 50000;
      await b.bill('2027-03', dues, { through: '2027-06' });
      await b.post('/payments/batch', {
        payments: [1, 2, 3].map((label) => b.payment(label, dues * (2 * label - 1) + 10000)),
      });
      for (const [i, category] of ['water', 'repairs', 'cleaning'].entries())
        await b.spend(dues * (i + 1) + 50, {
          category,
          vendor: nameOf(i),
          note: count > 4 ? LONG[language].repeat(1 + 14 * i) : null,
        });
      await b.post('/invites/all', { role: 'owner' });
      for (const year of [2027, 2028])
        await b.patch(`/budgets/${year}`, { spending: { water: dues * 900 }, reserve: dues });
      await b.post('/handovers', {
        successorId: (await b.admit('auditor', [], { name: nameOf(2) })).building.membershipId,
        counts: [{ cashAccountId: b.id, counted: dues }],
        note: count > 4 ? LONG[language].repeat(29) : null,
      });

      const phone = await open(b, { language, notebookNamesUnits: true, at: '/app/reports' });
      async function print(name, address, ...steps) {
        await phone.page.goto(`/app/${address}`);
        for (const [words, role] of steps) await phone.tap(words, role);
        const pdf = await printed(phone, `${language}-${count}-${name}`, t('documents.print'));
        await pdf.paper.close();
        const file = await shared(phone, `${language}-${count}-${name}`, t('documents.share'));
        expect(file.pages, `pages of the ${name} file`).toBe(pdf.pages);
        return pdf;
      }
      const exporting = [[t('reports.exportPdf')], [t('reports.copy.treasurer'), 'radio']];
      await print('month', 'reports?period=2027-05', ...exporting);
      await print('empty', 'reports?period=2027-02', ...exporting);
      await print('meeting', 'reports', [t('meeting.title')], exporting[1]);
      await print('handover', 'handover');
      expect(
        (await print('year', 'reports', [t('reports.span.year'), 'tab'], ...exporting)).size,
      ).toBeLessThan(500_000);
      const notebook = await print(
        'notebook',
        'units',
        [t('notebook.title'), 'tab'],
        [t('notebook.print')],
      );
      // The second half of the year brings forward the first half's four months.
      if (count > 4 && language === 'en') expect(notebook.text).toContain('4,938,271.56');
      await print('statement', `unit?unitId=${b.ids[2]}`, [t('ledger.statement')]);
      await print('slips', 'members', [t('invites.title'), 'tab'], [t('invites.slips')]);
      expect(
        (await print('receipt', `receipt?paymentId=${(await b.get('/payments')).items[1].id}`))
          .pages,
      ).toBe(1);
    });
  }
}
