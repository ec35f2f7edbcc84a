import { compactDigits } from '../digits.js';

/** Two units may not share a label, whichever digits, case or spacing it is typed in. */
export const labelKey = (label) => compactDigits(label).toLowerCase();
