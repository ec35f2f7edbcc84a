/** A phone's launch screen is the system's, and cannot show them. */
export function useLaunchFigures() {}
