/** A number's groups of three digits that are not zero, largest first. `scale` 1 is the thousands. */
export function groupsOf(number) {
  const groups = [];
  for (let rest = number, scale = 0; rest > 0; rest = Math.floor(rest / 1000), scale += 1)
    if (rest % 1000 > 0) groups.unshift({ count: rest % 1000, scale });
  return groups;
}
