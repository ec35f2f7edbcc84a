// A second, naive telling of the money rules. It shares no code with the product.
export const sum = (rows, pick = (row) => row.amount) =>
  rows.reduce((total, row) => total + pick(row), 0);
export const monthOf = (day) => day.slice(0, 7);

const ALWAYS = '9';
const byDay = (a, b) => a.day.localeCompare(b.day) || a.seq - b.seq;
const counts = (row) => !row.voided && !row.pending;

export const waivedBy = (debt, day = ALWAYS) =>
  sum((debt.waivers ?? []).filter((one) => counts(one) && one.day <= day));
export const net = (debt) => debt.amount - waivedBy(debt);
export const hasBegun = (debt, today) => debt.day <= today || debt.period <= monthOf(today);
const isInstalment = (debt) => debt.kind === 'collection';

export class Model {
  charges = [];
  payments = [];
  refunds = [];
  expenses = [];
  incomes = [];
  collections = [];
  transfers = [];
  /** Each `{ id, unit, first, last, leftSpare }`. A payment or refund with no `tenancy` is the owner's. */
  tenancies = [];
  /** Each `{ id, opening }`, beside the first. A row with no `account` is the first one's. */
  accounts = [];
  /** Each `{ money, debt, amount, day }`. */
  covers = [];

  constructor({ openings, openedOn, openingFund, today }) {
    const opening = (sign) =>
      Object.entries(openings).map(([unit, balance]) => ({
        unit,
        kind: 'opening',
        period: '',
        day: openedOn,
        seq: 0,
        amount: Math.max(0, sign * balance),
      }));
    Object.assign(this, {
      openedOn,
      openingFund,
      today,
      units: Object.keys(openings),
      oldDebts: opening(-1),
      oldCredits: opening(1),
    });
  }

  live(kind, unit, day = ALWAYS) {
    return this[kind].filter(
      (row) => counts(row) && (!unit || row.unit === unit) && row.day <= day,
    );
  }
  debts(unit) {
    return ['oldDebts', 'charges', 'refunds'].flatMap((kind) => this.live(kind, unit)).sort(byDay);
  }
  money(unit) {
    return ['oldCredits', 'payments'].flatMap((kind) => this.live(kind, unit)).sort(byDay);
  }
  coversOf(row) {
    return this.covers.filter(
      ({ money, debt }) => (money === row || debt === row) && counts(money) && counts(debt),
    );
  }
  left(row) {
    return net(row) - sum(this.coversOf(row));
  }
  open(unit) {
    return this.debts(unit).filter((debt) => this.left(debt) > 0);
  }

  tenantOf(debt) {
    if (debt.kind === 'refund') return debt.tenancy;
    if (debt.kind === 'opening' || debt.ownersPay) return undefined;
    const [at, cut] = ['dues', 'meter'].includes(debt.kind)
      ? [debt.period, monthOf]
      : [debt.day, String];
    return this.tenancies.find(
      ({ unit, first, last }) =>
        unit === debt.unit && cut(first) <= at && at <= cut(last ?? ALWAYS),
    );
  }
  /** The tenancy that this money is kept for, if any. */
  holderOf({ tenancy }) {
    return tenancy?.leftSpare ? undefined : tenancy;
  }
  mayCover(money, debt) {
    return [undefined, this.tenantOf(debt)].includes(this.holderOf(money));
  }
  moneyOf(unit, tenancy) {
    return this.money(unit).filter((one) => this.holderOf(one) === tenancy);
  }
  /** A household's spare money, with what it has put to charges that are not due yet. */
  creditOf(unit, tenancy) {
    const isAhead = ({ debt }) => debt.day > this.today && !isInstalment(debt);
    return sum(
      this.moneyOf(unit, tenancy),
      (one) => this.left(one) + sum(this.coversOf(one).filter(isAhead)),
    );
  }
  ownBalance(tenancy) {
    const due = this.debts(tenancy.unit).filter(
      (debt) => debt.day <= this.today && this.tenantOf(debt) === tenancy,
    );
    return this.creditOf(tenancy.unit, tenancy) - sum(due, (debt) => this.left(debt));
  }
  /** After a tenancy's days change, its money comes off the charges that are no longer its own. */
  freeTenantsMoney(unit) {
    for (const debt of this.live('charges', unit)) {
      const isAstray = (money) => !this.mayCover(money, debt);
      debt.wasLowered ||= this.coversOf(debt).some(({ money }) => isAstray(money));
      this.uncover(debt, Infinity, isAstray);
    }
  }

  cover(money, debts, day) {
    for (const debt of debts.filter((one) => this.mayCover(money, one))) {
      const amount = Math.min(this.left(money), this.left(debt));
      if (amount > 0) this.covers.push({ money, debt, amount, day });
    }
  }
  /** Takes up to `wanted` off a row, the latest cover first, and gives what is still wanted. */
  uncover(row, wanted, isFrom = () => true) {
    const isEarly = ({ debt, day }) => isInstalment(debt) && day < debt.day;
    for (const cover of this.coversOf(row)
      .filter(({ money }) => isFrom(money))
      .reverse()) {
      const { money, debt, early = isEarly(cover) } = cover;
      const alike = this.coversOf(row).filter(
        (one) => one.money === money && one.debt === debt && (one.early ?? isEarly(one)) === early,
      );
      const amount = Math.min(wanted, sum(alike));
      if (amount > 0) this.covers.push({ money, debt, amount: -amount, day: this.today, early });
      wanted -= Math.max(0, amount);
    }
    return wanted;
  }

  confirm(payment) {
    const { collectionId, chargeIds, paysAhead } = payment.purpose;
    const open = this.open(payment.unit);
    const chosen = open.filter(
      (debt) => (collectionId && debt.source === collectionId) || chargeIds?.includes(debt.id),
    );
    const isForOwner = chosen.length > 0 && !chosen.some((debt) => this.tenantOf(debt));
    if (!('tenancy' in payment) && !isForOwner)
      payment.tenancy = this.tenantOf({ unit: payment.unit, day: payment.day });
    payment.pending = false;
    this.cover(payment, chosen, payment.day);
    this.cover(
      payment,
      open.filter((debt) => !paysAhead || !isInstalment(debt) || hasBegun(debt, this.today)),
      payment.day,
    );
  }
  refund(refund) {
    const money = this.moneyOf(refund.unit, refund.tenancy).reverse();
    let lacking = refund.amount - sum(money, (one) => this.left(one));
    for (const debt of this.debts(refund.unit).reverse())
      if (debt.day > this.today && !isInstalment(debt))
        lacking = this.uncover(debt, lacking, (one) => money.includes(one));
    this.refunds.push(refund);
    for (const one of [...money.filter(({ day }) => day <= refund.day), ...money])
      this.cover(one, [refund], refund.day);
  }
  settle() {
    for (const unit of this.units) {
      for (const row of [...this.debts(unit), ...this.money(unit)])
        this.uncover(row, -this.left(row));
      const begun = this.debts(unit).filter((debt) => hasBegun(debt, this.today));
      for (const money of this.money(unit)) this.cover(money, begun, this.today);
    }
  }

  balance(unit, day = this.today) {
    const total = (kind) =>
      sum(this.live(kind, unit, day), (row) => row.amount - waivedBy(row, day));
    const early = this.live('charges', unit)
      .filter((debt) => isInstalment(debt) && debt.day > day)
      .flatMap((debt) => this.coversOf(debt).filter((cover) => cover.day <= day));
    return (
      total('oldCredits') +
      total('payments') -
      total('oldDebts') -
      total('refunds') -
      total('charges') -
      sum(early)
    );
  }
  fund(day = this.today) {
    const total = (kind) => sum(this.live(kind, null, day));
    return (
      this.openingFund + total('payments') + total('incomes') - total('expenses') - total('refunds')
    );
  }
  cash(account, day = this.today) {
    const total = (kind, side = 'account') =>
      sum(this.live(kind, null, day).filter((row) => row[side] === account));
    return (
      (account?.opening ?? this.openingFund - sum(this.accounts, ({ opening }) => opening)) +
      total('payments') +
      total('incomes') +
      total('transfers', 'to') -
      total('transfers', 'from') -
      total('expenses') -
      total('refunds')
    );
  }
  status(unit) {
    const { today } = this;
    const charges = this.live('charges', unit).sort(byDay);
    const prepaid = (debt) =>
      isInstalment(debt)
        ? sum(this.coversOf(debt).filter(({ day }) => day < monthOf(debt.day)))
        : 0;
    const due = charges.filter(
      (debt) => debt.day <= today && (!prepaid(debt) || prepaid(debt) < net(debt)),
    );
    const latest = sum(
      due.filter(({ day }) => monthOf(day) === monthOf(due.at(-1).day)),
      (debt) => net(debt) - prepaid(debt),
    );
    const ahead = sum(
      charges.filter((debt) => debt.day > today && hasBegun(debt, today)),
      (debt) => (isInstalment(debt) ? this.left(debt) : net(debt)),
    );
    const now = this.balance(unit);
    if (now < 0) return -now < latest ? 'partial' : 'behind';
    return now < ahead ? 'upcoming' : now === ahead ? 'paid' : 'credit';
  }
}
