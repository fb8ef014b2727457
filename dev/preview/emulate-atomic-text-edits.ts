/**
 * Android replaces a selection in one layout pass. Chromium also lays out between the deletion and
 * the insertion, and the shrunken input would clamp the scroll offset of the list above it.
 */
export function emulateAtomicTextEdits(): void {
  window.addEventListener('beforeinput', ({ target }) => {
    if (target instanceof HTMLTextAreaElement) {
      target.style.height = `${target.offsetHeight}px`;
      requestAnimationFrame(() => target.style.removeProperty('height'));
    }
  });
}
