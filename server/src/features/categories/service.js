import { randomUUID } from 'node:crypto';
import { STANDARD_CATEGORIES } from '@sullam/ledger';
import { editOf } from '../../shared/changes.js';
import { checkList } from '../../shared/named-lists.js';
import { found, refuse } from '../../shared/refusals.js';
import { WORDING } from '../../wording/index.js';

const STANDARD_NAMES = Object.values(WORDING).flatMap(({ terms }) =>
  STANDARD_CATEGORIES.map((key) => terms[key]),
);

export const checkCategory = ({ building }, key) =>
  found(STANDARD_CATEGORIES.includes(key) || building.categories[key]);

function save(ctx, id, category) {
  const categories = { ...ctx.building.categories, [id]: category };
  checkList('categories', Object.values(categories), STANDARD_NAMES);
  ctx.change({ categories });
  return { id, ...category };
}

export function addCategory(ctx) {
  const { id = randomUUID(), name, icon } = ctx.body;
  if (ctx.building.categories[id]) refuse('already_exists');
  ctx.log('category.added', { name });
  return save(ctx, id, { name, icon, archived: false });
}

export function changeCategory(ctx) {
  const { categoryId } = ctx.params;
  const category = found(ctx.building.categories[categoryId]);
  const changes = editOf(category, ctx.body);
  if (changes) ctx.log('category.changed', { name: category.name, ...changes });
  return save(ctx, categoryId, { ...category, ...changes?.after });
}
