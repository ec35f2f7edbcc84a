/** The cash book, spending, a repair and the collector, for `tourOf`. */
export async function cashTourOf({ nile: b, nileOwner, collector }, taps) {
  const first = async (path) => (await b.get(path)).items[0].id;
  const repair = `collection?collectionId=${await first('/collections')}`;
  const expense = `expense?expenseId=${await first('/expenses')}`;
  const pocket = `cashAccountId=${collector.building.cashAccountId}`;
  const income = await b.post('/incomes', {
    amount: 50_000,
    date: b.today(),
    source: 'إيجار السطح',
  });
  const named =
    (name, ...steps) =>
    async (phone, t) => {
      await phone.page.getByRole('button', { name }).first().click();
      await taps(...steps)(phone, t);
    };
  return [
    ['cash-home', b, 'dashboard'],
    ['cash-book', b, 'cash-book'],
    ['cash-account', b, `cash-book?${pocket}`],
    ['cash-move', b, 'cash-book', taps('cash.move')],
    ['cash-take-in', b, 'cash-book', taps('cash.takeIn')],
    ['cash-count', b, 'cash-book', taps('cash.count')],
    ['cash-new-account', b, 'edit-cash-account'],
    ['cash-edit-account', b, `edit-cash-account?${pocket}`],
    ['cash-report', b, 'reports'],
    ['cash-payment', b, `record-payment?unitId=${b.ids[7]}`],
    ['cash-round', collector, 'dashboard'],
    ['cash-door', collector, 'dashboard', named('طارق منصور')],
    ['cash-held', collector, 'cash-book'],
    ['spending-book', b, 'expenses'],
    ['spending-payer', b, 'record-expense', taps('expenses.payer.person radio')],
    ['spending-shares', b, expense],
    ['spending-edit', b, `edit-${expense}`, taps('expenses.changeSplit')],
    ['spending-income', b, `edit-income?incomeId=${income.id}`],
    ['spending-categories', b, 'categories', taps('expenses.newCategory')],
    ['spending-bills', b, 'usual-bills'],
    ['spending-new-bill', b, 'usual-bills', taps('bills.add')],
    ['spending-advance', b, 'usual-bills', named('راتب عم سيد', 'bills.giveAdvance')],
    ['repair', b, repair],
    ['repair-finish', b, repair, taps('repairs.more', 'repairs.finish')],
    ['repair-owner', nileOwner, repair],
  ];
}
