import { STANDARD_CATEGORIES } from '@sullam/ledger';
import { lookIn } from '../../shared/theme';

const CATEGORY_LOOK = {
  cleaning: { icon: 'broom', tone: 'teal' },
  electricity: { icon: 'flash-outline', tone: 'orange' },
  water: { icon: 'water-outline', tone: 'blue' },
  elevator: { icon: 'elevator-passenger-outline', tone: 'purple' },
  repairs: { icon: 'wrench-outline', tone: 'pink' },
  security: { icon: 'shield-account-outline', tone: 'green' },
  transferFee: { icon: 'swap-horizontal', tone: 'grey' },
  shortage: { icon: 'scale-balance', tone: 'grey' },
  other: { icon: 'dots-horizontal', tone: 'grey' },
};

/** The icons that a building's own category can have, each with its tone. */
export const OWN_ICONS = {
  'account-hard-hat': 'blue',
  'gas-station': 'red',
  fire: 'orange',
  flower: 'green',
  'trash-can': 'teal',
  wifi: 'blue',
  'format-paint': 'pink',
  lightbulb: 'orange',
  gavel: 'purple',
  gift: 'pink',
  car: 'teal',
  tag: 'purple',
};

/** A category's `{ title, icon, tone }`, be it a standard one or the building's own. */
export function categoryOf(f, building, key) {
  const own = building?.categories?.[key];
  return own
    ? {
        title: f.text(own.name),
        icon: own.icon in OWN_ICONS ? own.icon : 'tag',
        tone: OWN_ICONS[own.icon] ?? 'grey',
      }
    : { title: f.t(`expenses.category.${key}`), ...lookIn(CATEGORY_LOOK, key) };
}

/** A share and the log name a standard category by its key, and an own one by its name. */
export const categoryNameWords = (f, name) =>
  STANDARD_CATEGORIES.includes(name) ? f.t(`expenses.category.${name}`) : f.text(name);

/** The ids of the building's own categories that are not put away. */
export const ownCategoryIds = ({ categories = {} }) =>
  Object.keys(categories).filter((id) => !categories[id].archived);
