import { includes } from '../api/stamp.js';
import { pathsIn } from '../api/paths.js';
import { kindOf } from './kinds.js';

const finders = new WeakMap();

function finderOf(entry) {
  const shown = kindOf(entry).shows(entry, pathsIn(entry.building));
  const patterns = Object.keys(shown)
    .filter((path) => path.includes('*'))
    .map((path) => ({ path, pattern: new RegExp(`^${path.replaceAll('*', '[^/]+')}$`) }));
  return (path) => shown[path] ?? shown[patterns.find(({ pattern }) => pattern.test(path))?.path];
}

/** The changes that an entry makes to the read at `path`. A refused entry makes none. */
export function changesAt(path, entry) {
  if (entry.refusal) return [];
  if (!finders.has(entry)) finders.set(entry, finderOf(entry));
  return [finders.get(entry)(path) ?? []].flat();
}

function overlayPage(page, entries, { path, ...read }) {
  const lacking = entries.filter((entry) => !includes(page.stamp, entry));
  const changes = lacking.flatMap((entry) => changesAt(path, entry));
  if (changes.length === 0) return page;
  // The result names what it now holds, so that nothing is ever laid over it twice.
  const keys = [...(page.stamp?.keys ?? []), ...lacking.map(({ key }) => key)];
  return {
    ...changes.reduce((data, change) => change(data, read), page),
    stamp: { ...page.stamp, keys },
  };
}

/** A read's answer, whole or in pages, with every entry that it lacks laid over it, in order. */
export function overlay(data, entries, [path, params = {}]) {
  const over = (page, index) => overlayPage(page, entries, { path, params, isFirst: index === 0 });
  return data.pageParams ? { ...data, pages: data.pages.map(over) } : over(data, 0);
}
