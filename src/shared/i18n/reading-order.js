const FIRST_LETTER_OF_OWN_TEXT = /^\u2068[^\p{L}\u2069]*(\p{L})[^\u2069]*\u2069$/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufefc]/;

/** The direction of content that is nothing but a user's own text, as `f.text` marks it. */
export function ownDirectionOf(content) {
  const letter = typeof content === 'string' && FIRST_LETTER_OF_OWN_TEXT.exec(content)?.[1];
  return letter && (RIGHT_TO_LEFT.test(letter) ? 'rtl' : 'ltr');
}

const ISOLATED_OR_NUMBER_BEFORE_ANOTHER =
  /[\u2066\u2068][^\u2069]*\u2069|([٠-٩])(?=[^\p{L}٠-٩\u200e\s–]*[\s–][^\p{L}]*?[٠-٩\u2066\u2068])/gu;

/** Arabic-Indic numbers with no word between them read right to left, even in an English line. */
export const keepLeftToRight = (line) =>
  line.replace(ISOLATED_OR_NUMBER_BEFORE_ANOTHER, (whole, digit) =>
    digit ? `${digit}\u200e` : whole,
  );
