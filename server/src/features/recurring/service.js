import { randomUUID } from 'node:crypto';
import { LIMITS, datesDue, netOf, splitAmong } from '@sullam/ledger';
import { editOf } from '../../shared/changes.js';
import { LATEST_FIRST, wholeList } from '../../shared/paging.js';
import { refuse } from '../../shared/refusals.js';
import { findRow } from '../../shared/rows.js';
import { checkAfterOpening } from '../buildings/opening.js';
import { sharesFor } from '../charges/service.js';
import { allUnits } from '../units/lookup.js';
import { billRule, saveRule } from './billing.js';

const present = ({ seq, ...rule }) => ({ ...rule, active: rule.state === 'active' });

const findRule = (ctx, id = ctx.params.ruleId) => findRow(ctx, 'recurringCharges', id);

export const listRules = async ({ store, building }) =>
  wholeList(
    (await store.recurringCharges.find({ buildingId: building.id }, LATEST_FIRST)).map(present),
  );

export async function showRule(ctx) {
  const rule = await findRule(ctx);
  const where = {
    buildingId: rule.buildingId,
    sourceId: rule.id,
    kind: 'recurring',
    voidReason: null,
  };
  const sums = await ctx.store.charges.sums(where, { by: ['dueDate'], of: ['amount', 'waived'] });
  const history = sums.map((sum) => ({
    dueDate: sum.dueDate,
    count: sum.count,
    amount: netOf(sum),
  }));
  return { ...present(rule), history: history.sort((a, b) => b.dueDate.localeCompare(a.dueDate)) };
}

const withGroup = async (ctx, terms) =>
  terms.groupId
    ? { ...terms, unitIds: (await findRow(ctx, 'unitGroups', terms.groupId)).unitIds }
    : terms;

export async function createRule(ctx) {
  const { id = randomUUID(), previewed, active = true, ...terms } = await withGroup(ctx, ctx.body);
  const running = { buildingId: ctx.building.id, state: ['active', 'paused'] };
  if ((await ctx.store.recurringCharges.count(running)) >= LIMITS.rules) refuse('too_many_rules');
  const shares = sharesFor(await allUnits(ctx), { ...terms, previewed });
  const { due } = datesDue(terms, terms.startDate, ctx.today);
  if (due.length * shares.length > LIMITS.backCharges)
    refuse('too_many_back_charges', { field: 'startDate' });
  await checkAfterOpening(ctx, terms.startDate, 'startDate');

  const rule = await ctx.store.recurringCharges.insert({
    ...terms,
    id,
    buildingId: ctx.building.id,
    nextDate: terms.startDate,
    state: 'paused',
  });
  ctx.log('rule.created', { ruleId: id, name: rule.name, amount: rule.total });
  if (active) await billRule(ctx, rule);
  return present(await findRule(ctx, id));
}

async function alter(ctx, action, work) {
  const rule = await findRule(ctx);
  if (rule.state === 'stopped') refuse('rule_stopped');
  const save = (patch) => saveRule(ctx, rule, patch);
  ctx.log(action, { ruleId: rule.id, name: rule.name, ...(await work(rule, save)) });
  return present(await findRule(ctx));
}

export const changeRule = (ctx) =>
  alter(ctx, 'rule.changed', async (rule, save) => {
    const { previewed, ...patch } = ctx.body;
    // Choosing units by hand ends following a group.
    const changes = editOf(rule, {
      ...(patch.unitIds !== undefined && { groupId: null }),
      ...(await withGroup(ctx, patch)),
    });
    const edited = { ...rule, ...changes?.after };
    sharesFor(await allUnits(ctx), { ...edited, previewed });
    if (edited.endDate && edited.endDate < rule.startDate)
      refuse('invalid_input', { fields: { endDate: 'ends_before_start' } });
    await save(changes?.after ?? {});
    if (rule.state === 'active') await billRule(ctx, edited);
    return changes;
  });

export const replaceRule = (ctx) =>
  changeRule({ ...ctx, body: { unitIds: null, customAmounts: null, endDate: null, ...ctx.body } });

export const pauseRule = (ctx) => alter(ctx, 'rule.paused', (_, save) => save({ state: 'paused' }));

export const stopRule = (ctx) =>
  alter(ctx, 'rule.stopped', (_, save) =>
    save({ state: 'stopped', nextDate: null, pauseCause: null }),
  );

export const resumeRule = (ctx) =>
  alter(ctx, 'rule.resumed', async (rule) => {
    splitAmong(await allUnits(ctx), rule);
    const skips = !rule.pauseCause && rule.nextDate < ctx.today;
    await billRule(ctx, skips ? { ...rule, nextDate: ctx.today } : rule);
  });
