import { kebabCase } from 'es-toolkit';
import { Platform } from 'react-native';

// Under /app, so that no screen's address is also one of the API's.
const addresses = (names) =>
  Object.fromEntries(names.map((name) => [name, `app/${kebabCase(name)}`]));

/** Gives each screen an address in a browser, for reloading and for its back button. */
export const linkingFrom = (initialRouteName, names, tabs) => ({
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName,
    screens: { ...addresses(names), ...(tabs && { Tabs: { screens: addresses(tabs) } }) },
  },
});
