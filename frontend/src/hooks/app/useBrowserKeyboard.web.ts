import { useEffect } from 'react';

const ARROW_STEPS: Partial<Record<string, number>> = {
  ArrowDown: 1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
};

function onKeyDown(event: KeyboardEvent) {
  const { target, key, repeat, altKey, ctrlKey, metaKey } = event;
  if (!(target instanceof HTMLElement) || altKey || ctrlKey || metaKey) return;
  // react-native-web leaves Enter on a link to the browser, which presses only real anchors.
  if (key === 'Enter' && !repeat && target.matches('[role=link]:not(a[href])')) {
    event.preventDefault();
    return target.click();
  }

  const step = ARROW_STEPS[key];
  const group = target.closest('[role=radiogroup], [role=tablist]');
  if (!step || !group) return;
  const options = [...group.querySelectorAll<HTMLElement>(':is([role=radio], [role=tab])[tabindex="0"]')];
  if (!options.includes(target)) return;
  event.preventDefault();
  // Only the focus moves, because choosing some options closes their list.
  options.at((options.indexOf(target) + step) % options.length)?.focus();
}

/** The same control if it has been drawn afresh, or else whatever is now where it was. */
function successorOf(lost: Element, changes: MutationRecord[]): Node | null {
  if (lost.isConnected) return lost.matches(':disabled') ? lost.parentNode : null;
  const removal = changes.find(({ removedNodes }) => [...removedNodes].some((node) => node.contains(lost)));
  if (!(removal?.target instanceof Element)) return null;
  const labelled = [...removal.target.querySelectorAll('[aria-label]')];
  const twin = labelled.find(({ ariaLabel }) => ariaLabel === lost.ariaLabel);
  return twin ?? removal.previousSibling?.nextSibling ?? removal.target;
}

/** A browser drops the focus when its control goes, and a screen reader then starts the page again. */
function keepFocus(signal: AbortSignal) {
  let focused: Element | null = null;
  document.addEventListener('focusin', () => (focused = document.activeElement), { signal });

  const observer = new MutationObserver((changes) => {
    const successor = focused && successorOf(focused, changes);
    if (!(successor instanceof HTMLElement)) return;
    focused = null;
    // A screen or a sheet may be about to place the focus itself.
    requestAnimationFrame(() => {
      if (!document.activeElement?.matches('body, :disabled')) return;
      if (successor.tabIndex < 0) successor.tabIndex = -1;
      successor.focus({ preventScroll: true });
    });
  });
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['disabled'] });
  signal.addEventListener('abort', () => observer.disconnect());
}

/** What keyboard and screen reader users expect of a web page, and react-native-web does not give. */
export function useBrowserKeyboard(): void {
  useEffect(() => {
    const listening = new AbortController();
    // Controls stop their key presses from bubbling.
    document.addEventListener('keydown', onKeyDown, { capture: true, signal: listening.signal });
    keepFocus(listening.signal);
    return () => listening.abort();
  }, []);
}
