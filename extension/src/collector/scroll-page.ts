import { getParentElement } from './find-titles';

/** Consecutive steps overlap, so that a virtualised list renders every row. */
const STEP_FRACTION = 0.8;
const STEP_DELAY_MS = 100;
/** How long the end of the list must stay in view without more rows loading. */
const END_TIMEOUT_MS = 2500;
/** Ends the scan of an endless feed. */
const MAX_DURATION_MS = 5 * 60_000;

/** Returns the nearest scrollable ancestor of `element`, or else the page. */
export function findScrollContainer(element: Element | undefined): Element {
  const page = document.scrollingElement ?? document.documentElement;
  for (let node = element ?? null; node && node !== page; node = getParentElement(node)) {
    const isScrollable = /auto|scroll/.test(getComputedStyle(node).overflowY);
    if (isScrollable && node.scrollHeight > node.clientHeight) return node;
  }
  return page;
}

/** Scrolls `container` from its top until no more content loads, or until `signal` aborts. */
export async function scrollToEnd(container: Element, signal: AbortSignal): Promise<void> {
  const deadline = Date.now() + MAX_DURATION_MS;
  let idleMs = 0;
  container.scrollTo({ top: 0, behavior: 'instant' });
  while (idleMs < END_TIMEOUT_MS && Date.now() < deadline) {
    await new Promise((resolve) => setTimeout(resolve, STEP_DELAY_MS));
    if (signal.aborted) return;
    const previousTop = container.scrollTop;
    container.scrollBy({ top: container.clientHeight * STEP_FRACTION, behavior: 'instant' });
    idleMs = container.scrollTop === previousTop ? idleMs + STEP_DELAY_MS : 0;
  }
}
