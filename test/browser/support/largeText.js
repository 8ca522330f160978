/**
 * Imitates the system's 200% text size, which browsers do not pass to React Native. The limits by
 * font size are those of the Text component; icons, charts and the tab bar keep their size.
 */
function enlargeText(page) {
  return page.evaluate(() => {
    const getScale = (fontSize) => (fontSize > 30 ? 1 : ({ 30: 1.3, 22: 1.6 }[fontSize] ?? 2));
    const measurements = [...document.body.querySelectorAll('[dir="auto"], span, input')]
      .filter((element) => !element.closest('[aria-hidden="true"], [role="tablist"]'))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
    // Row multiplies the basis of its texts by the font scale.
    for (const element of document.body.querySelectorAll('[style*="flex-basis"]')) {
      element.style.flexBasis = `calc(2 * ${element.style.flexBasis})`;
    }
    for (const { element, fontSize, lineHeight } of measurements) {
      element.style.fontSize = `${fontSize * getScale(fontSize)}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * getScale(fontSize)}px`;
    }
  });
}

module.exports = { enlargeText };
