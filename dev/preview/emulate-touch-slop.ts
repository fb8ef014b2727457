const TOUCH_SLOP_PIXELS = 16;

/** Cancels the press that ends a drag, as Android does. A browser would open a swiped row. */
export function emulateTouchSlop(): void {
  let startX = 0;
  let startY = 0;

  function recordStart({ clientX, clientY }: PointerEvent): void {
    startX = clientX;
    startY = clientY;
  }

  function cancelClickAfterDrag(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    const distance = Math.hypot(event.clientX - startX, event.clientY - startY);
    if (isFromPointer && distance > TOUCH_SLOP_PIXELS) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', recordStart, { capture: true });
  window.addEventListener('click', cancelClickAfterDrag, { capture: true });
}
