/** Runs in the page, so it can use nothing from outside. It returns a line for each thing that is cut off or too small. */
export function layoutFaults() {
  const TARGET_DP = 48;
  /** A list that shows less than this cannot be read. */
  const WINDOW_DP = 110;
  const SLACK_DP = 1.5;
  const faults = new Set();
  const report = (fault, element) =>
    faults.add(`${fault}: ${(element.ariaLabel ?? element.textContent).slice(0, 60) || element.tagName}`);
  const inUse = (element) => element.checkVisibility() && !element.closest('[inert], [aria-hidden="true"]');
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';

  /** Each box round it has to hold it, up to one that scrolls that way. */
  function sticksOut(rect, parent) {
    let [across, down] = [true, true];
    for (let box = parent; box && (across || down); box = box.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(box);
      across &&= !scrolls(overflowX);
      down &&= !scrolls(overflowY);
      if (display === 'contents' || display === 'inline') continue;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      if (across && Math.max(left - rect.left, rect.right - right) > SLACK_DP) return true;
      if (down && Math.max(top - rect.top, rect.bottom - bottom) > SLACK_DP) return true;
    }
    return false;
  }

  function checkText(element) {
    const { scrollWidth, clientWidth, scrollHeight, clientHeight } = element;
    // The line under a page's title only repeats a name that is given in full elsewhere.
    const mayShorten = element.previousElementSibling?.tagName === 'H1';
    const lineDp = parseFloat(getComputedStyle(element).lineHeight);
    const shortened = scrollWidth > clientWidth + 1 || scrollHeight > clientHeight + lineDp / 2;
    if (shortened && !mayShorten) report('shortened', element);
    if (sticksOut(element.getBoundingClientRect(), element.parentElement)) report('clipped', element);

    // A word may break at a soft hyphen. A phone also breaks a zone's name at its slash, which Chromium does not.
    for (const node of element.childNodes) {
      for (const { 0: word, index } of node.nodeValue?.matchAll(/(?<![\p{L}/\u00ad])[\p{L}\d:]{2,}/gu) ?? []) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top / lineDp)));
        if (lines.size > 1 && !shortened) faults.add(`broken word: ${word}`);
      }
    }
  }

  const root = document.getElementById('root');
  for (const element of [...root.querySelectorAll('*')].filter(inUse)) {
    const rect = element.getBoundingClientRect();
    if (element.matches('button, a, input, textarea, [role=tab], [role=radio], [role=switch], [role=slider]')) {
      if (Math.min(rect.width, rect.height) < TARGET_DP - 0.5) report('small target', element);
      if (sticksOut(rect, element.parentElement)) report('clipped', element);
    } else if (scrolls(getComputedStyle(element).overflowY)) {
      if (element.scrollHeight > rect.height + 1 && rect.height < WINDOW_DP) report('no room', element);
    }
    const hasText = [...element.childNodes].some((node) => node.nodeValue?.trim());
    if (hasText && element instanceof HTMLElement && element.tagName !== 'TEXTAREA') checkText(element);
  }
  return [...faults];
}
