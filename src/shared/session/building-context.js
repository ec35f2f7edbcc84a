import { createContext } from 'react';

/** The building that a screen was drawn for. The session may move on before the screen has gone. */
export const BuildingContext = createContext(null);
