// A second, naive telling of the money rules. It shares no code with the product.
const sum = (rows, pick) => rows.reduce((total, row) => total + pick(row), 0);
const net = (charge) => charge.amount - charge.waived;
const amountOf = (row) => row.amount;

export function createModel(openings, openingFund) {
  const book = { charges: [], payments: [], refunds: [] };
  const live = (kind, unit, day = '9') =>
    book[kind].filter((row) => !row.voided && (!unit || row.unit === unit) && row.day <= day);
  const cash = (unit, day) =>
    sum(live('payments', unit, day), amountOf) - sum(live('refunds', unit, day), amountOf);
  const balance = (unit, day) =>
    openings[unit] + cash(unit, day) - sum(live('charges', unit, day), net);

  function allocated(unit) {
    let funds = Math.max(0, openings[unit]) + cash(unit);
    const oldDebt = Math.max(0, -openings[unit]) + Math.max(0, -funds);
    funds = Math.max(0, funds);
    const charges = [
      { period: '', day: '', amount: oldDebt, waived: 0 },
      ...live('charges', unit).sort((a, b) => a.day.localeCompare(b.day)),
    ];
    return charges.map((charge) => {
      const paid = Math.min(funds, net(charge));
      funds -= paid;
      return { ...charge, left: net(charge) - paid };
    });
  }

  function status(unit, today) {
    const now = balance(unit, today);
    const due = live('charges', unit, today);
    const lastMonth = due
      .map((charge) => charge.day.slice(0, 7))
      .sort()
      .pop();
    const latest = sum(
      due.filter((charge) => charge.day.startsWith(lastMonth)),
      net,
    );
    const ahead = sum(
      live('charges', unit).filter(
        (charge) => charge.day > today && charge.period <= today.slice(0, 7),
      ),
      net,
    );
    if (now < 0) return -now < latest ? 'partial' : 'behind';
    return now < ahead ? 'upcoming' : now === ahead ? 'paid' : 'credit';
  }

  function cell(unit, period, today) {
    const charges = allocated(unit).filter((charge) => charge.period === period);
    const left = sum(charges, (charge) => charge.left);
    const isOverdue = charges.some((charge) => charge.left > 0 && charge.day <= today);
    const isEarly = period >= today.slice(0, 7) && charges.every((charge) => charge.day > today);
    const unpaid = isOverdue ? (left < sum(charges, net) ? 'partial' : 'owed') : 'notDue';
    return {
      left,
      billed: sum(charges, net),
      state: charges.length === 0 ? 'none' : left > 0 ? unpaid : isEarly ? 'ahead' : 'paid',
    };
  }

  return {
    book,
    balance,
    status,
    cell,
    fund: (day) => openingFund + cash(null, day),
    before: (unit, period) =>
      sum(
        allocated(unit).filter((charge) => charge.period < period),
        (charge) => charge.left,
      ),
    isBilled: (unit, period) => live('charges', unit).some((charge) => charge.period === period),
  };
}
