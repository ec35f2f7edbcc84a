import { durable } from './durable';

// A browser has no keychain. Its storage is private to this origin.
export const keychain = { get: durable.getItem, set: durable.setItem, remove: durable.removeItem };
