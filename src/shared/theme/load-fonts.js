import { loadAsync } from 'expo-font';
import { FONT_FILES } from './font-files';
import { IconSet } from './icon-set';

export const loadFonts = () => loadAsync({ ...FONT_FILES, ...IconSet.font });
