import { lookIn } from '../../shared/theme';

const CATEGORY_LOOK = {
  cleaning: { icon: 'broom', tone: 'teal' },
  electricity: { icon: 'flash-outline', tone: 'orange' },
  water: { icon: 'water-outline', tone: 'blue' },
  elevator: { icon: 'elevator-passenger-outline', tone: 'purple' },
  repairs: { icon: 'wrench-outline', tone: 'pink' },
  security: { icon: 'shield-account-outline', tone: 'green' },
  other: { icon: 'dots-horizontal', tone: 'grey' },
};

export const categoryLook = (category) => lookIn(CATEGORY_LOOK, category);
