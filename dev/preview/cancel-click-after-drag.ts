const MAX_CLICK_DISTANCE = 10;

/** A phone cancels a press that becomes a swipe. A browser would still click the dragged element. */
export function cancelClickAfterDrag(): void {
  let pressX = 0;
  window.addEventListener(
    'pointerdown',
    (event) => {
      pressX = event.clientX;
    },
    true,
  );
  window.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - pressX) > MAX_CLICK_DISTANCE)
        event.stopPropagation();
    },
    true,
  );
}
