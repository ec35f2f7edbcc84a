/** Runs in the page: what is too small, runs off the side, breaks an amount, or lacks a translation. */
export function flawsOnScreen() {
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const all = (selector) => [...document.querySelectorAll(selector)].filter(isShown);
  const box = (element) => element.getBoundingClientRect();
  const texts = all('#root [dir]').filter(
    (element) => element.firstChild?.nodeType === Node.TEXT_NODE,
  );
  const named = (flaw) => (element) => `${flaw}: ${element.ariaLabel ?? element.textContent}`;
  function breaksAnAmount(element) {
    const nodes = document.createNodeIterator(element, NodeFilter.SHOW_TEXT);
    const places = [];
    for (let node; (node = nodes.nextNode());)
      for (let at = 0; at < node.length; at += 1) places.push([node, at]);
    return [...element.textContent.matchAll(/[\d٠-٩]+([,.٬٫][\d٠-٩]+)+/g)].some((amount) => {
      const range = new Range();
      const [last, at] = places[amount.index + amount[0].length - 1];
      range.setStart(...places[amount.index]);
      range.setEnd(last, at + 1);
      const [first, ...others] = [...range.getClientRects()].filter(({ width }) => width > 0);
      return others.some(({ top }) => top > first.top + first.height * 0.75);
    });
  }
  return [
    ...all('#root div[dir]:not(:has(div))').filter(breaksAnAmount).map(named('broken amount')),
    ...all('input[inputmode=decimal]')
      .filter((one) => one.scrollWidth > one.clientWidth + 1)
      .map(named('cut amount')),
    ...all('#root *')
      .filter(
        (one) =>
          one.firstChild?.nodeType === Node.TEXT_NODE && /[\p{L}\p{N}]/u.test(one.textContent),
      )
      .filter((one) => parseFloat(getComputedStyle(one).fontSize) < 12)
      .map(named('tiny')),
    ...all('button, select, [role=radio], [role=tab], [role=checkbox]')
      .filter((one) => Math.min(box(one).width, box(one).height) < 43.5)
      .map(named('small')),
    ...texts
      .filter(
        (one) =>
          !one.closest('[role=radiogroup]') &&
          (box(one).left < -1 || box(one).right > innerWidth + 1),
      )
      .map(named('cut off')),
    ...texts
      .filter((one) => /^[a-z]+[A-Za-z]*\.[a-z][\w.]+$|\{\{|undefined|NaN/.test(one.textContent))
      .map(named('untranslated')),
  ];
}
