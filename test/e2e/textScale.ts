/** Android's text size setting, which react-native-web does not imitate. */
export function scaleText(page, scale) {
  return page.addInitScript((wanted) => {
    // A text's cap is a React prop that never reaches the DOM.
    function scaleOf(element) {
      const key = Object.keys(element).find((name) =>
        /^__reactFiber/.test(name),
      );
      for (let fiber = element[key]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } =
          fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier)
          return Math.min(wanted, maxFontSizeMultiplier);
      }
      return wanted;
    }

    const scaledAs = new WeakMap();
    function enlarge(element) {
      const factor = scaleOf(element);
      if (factor === 1 || scaledAs.get(element) === element.className) return;
      for (const property of ["lineHeight", "fontSize"]) {
        if (scaledAs.has(element)) element.style[property] = "";
        const size = parseFloat(getComputedStyle(element)[property]);
        if (size) element.style[property] = `${size * factor}px`;
      }
      scaledAs.set(element, element.className);
    }

    new MutationObserver(() =>
      document
        .querySelectorAll("#app :is([dir=auto], span, input)")
        .forEach(enlarge),
    ).observe(document, {
      subtree: true,
      childList: true,
      attributeFilter: ["class"],
    });
  }, scale);
}
