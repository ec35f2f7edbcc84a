import { addDays } from '@sullam/ledger';
import { attempt } from '../support.js';

const lastTenancyOf = (model, unit) => model.tenancies.findLast((one) => one.unit === unit);
const dayNear = ({ model, below }) => addDays(model.today, below(70) - 50);

export async function changeTenant(step) {
  const { b, model, unit } = step;
  const [before, first] = [lastTenancyOf(model, unit), dayNear(step)];
  const body = { role: 'tenant', firstDay: first };
  const saved = await attempt(
    b,
    !(before?.first > first),
    `/units/${b.ids[unit]}/households`,
    body,
  );
  if (!saved) return;
  if (before && !(before.last < first)) before.last = addDays(first, -1);
  const member = await b.admit('resident', [unit], { householdId: saved.id });
  model.tenancies.push({ id: saved.id, unit, first, member });
  model.freeTenantsMoney(unit);
}
changeTenant.weight = 3;

export async function endTenancy(step) {
  const { b, model, any } = step;
  const [tenancy, lastDay] = [any(model.tenancies.filter(({ last }) => !last)), dayNear(step)];
  const path = `/households/${tenancy?.id}`;
  if (!tenancy || !(await attempt(b, lastDay >= tenancy.first, path, { lastDay }, 'PATCH'))) return;
  tenancy.last = lastDay;
  model.freeTenantsMoney(tenancy.unit);
}

export async function leaveSpare({ b, model, any }) {
  const ended = model.tenancies.filter(({ last }) => last < model.today);
  const tenancy = any(ended.length > 0 ? ended : model.tenancies);
  const path = `/households/${tenancy?.id}`;
  if (tenancy && (await attempt(b, tenancy.last < model.today, path, { leftSpare: true }, 'PATCH')))
    tenancy.leftSpare = true;
}
