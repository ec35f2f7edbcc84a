import { ar } from './ar.js';
import { en } from './en.js';

/** Everything that the server itself says to people, by language. */
export const WORDING = { ar, en };
