/**
 * Runs in the page, and scales all present and future text as Android's font size setting does.
 * react-native-web drops `maxFontSizeMultiplier` and `allowFontScaling`, so they are read from React.
 */
export function emulateFontScale(fontScale: number) {
  const scaledElements = new WeakSet<Element>();

  function getMaxScale(element: Element) {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  function scaleNewElements() {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')) {
      if (!scaledElements.has(element)) {
        scaledElements.add(element);
        const scale = Math.min(fontScale, getMaxScale(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}
