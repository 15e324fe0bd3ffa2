const MAX_TAP_DISTANCE = 10;

/** On a phone a drag cancels the press, but a browser clicks the row that a sheet was dragged by. */
export function cancelClicksAfterDrag() {
  let start = { x: 0, y: 0 };
  window.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.hypot(event.x - start.x, event.y - start.y) > MAX_TAP_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}

/** A browser scrolls even a clipped view to reveal a focused element, which would shift a sheet. */
export function preventClippedViewScrolling() {
  window.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
        target.scrollTop = 0;
      }
    },
    { capture: true },
  );
}
