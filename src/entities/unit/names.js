const NAMED_AT_MOST = 6;

/** Names the first few of these units, each in the words that `describe` gives, and counts the rest. */
export function namesOf(f, units, describe = ({ label }) => f.unit(label)) {
  const named = units.slice(0, units.length > NAMED_AT_MOST ? NAMED_AT_MOST - 1 : undefined);
  const count = units.length - named.length;
  return f.list([...named.map(describe), ...(count > 0 ? [f.t('split.others', { count })] : [])]);
}
