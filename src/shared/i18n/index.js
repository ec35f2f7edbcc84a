import { createContext, use } from 'react';

export const FormatContext = createContext(null);

/** Translations and formats in the reader's language and digits, and the building's currency. */
export const useFormat = () => use(FormatContext);
