import { createContext } from 'react';

/** The screens that this person's capabilities give them, by name. */
export const ScreensContext = createContext({});
