export { SignedIn } from './SignedIn';

/** A phone has all its code from the start. */
export const withSignedInCode = (run) => run();
