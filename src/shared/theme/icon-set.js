import createIconSet from '@expo/vector-icons/createIconSet';

/** The Material Community icons that the app names. `scripts/cut-icon-font.mjs` writes both files. */
export const IconSet = createIconSet(
  require('../../assets/icons/glyphs.json'),
  'sullam-icons',
  require('../../assets/icons/icons.ttf'),
);
