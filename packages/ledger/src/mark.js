/** Sullam's mark, three rising steps, as an SVG path in a 24-point square. */
export const MARK_PATH =
  'M3 22a1 1 0 0 1-1-1v-4.6a1 1 0 0 1 1-1h5.7V9.7a1 1 0 0 1 1-1h5.6V3a1 1 0 0 1 1-1H21a1 1 0 0 1 1 1v18a1 1 0 0 1-1 1z';
