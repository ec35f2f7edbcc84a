/** A clock that runs, and can be moved to any moment. A bare day means 09:00 UTC on it. */
export function movableClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    moveTo(moment) {
      offset = Date.parse(moment.includes('T') ? moment : `${moment}T09:00:00Z`) - Date.now();
    },
    advance(ms) {
      offset += ms;
    },
  };
}
