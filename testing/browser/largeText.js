/**
 * Scales every text size, as a phone's setting would, while `inspect` runs.
 * Icons keep their size, and so does the poster.
 */
async function withLargeText(page, inspect, scale = 2) {
  const scaled = await page.evaluateHandle((factor) => {
    const texts = [...document.querySelectorAll("[dir], span, input")]
      .filter((node) => !node.querySelector("div"))
      .map((node) => ({ node, style: getComputedStyle(node) }))
      .filter(({ style }) => style.fontFamily !== "material")
      .filter(({ node }) => !node.style.fontSize)
      .map(({ node, style }) => [node, style.fontSize, style.lineHeight]);
    for (const [node, fontSize, lineHeight] of texts) {
      node.style.fontSize = `calc(${factor} * ${fontSize})`;
      node.style.lineHeight = `calc(${factor} * ${lineHeight})`;
    }
    return texts;
  }, scale);
  await inspect();
  await scaled.evaluate((texts) => {
    for (const [node] of texts)
      node.style.fontSize = node.style.lineHeight = "";
  });
}

module.exports = { withLargeText };
