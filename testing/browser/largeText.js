/**
 * Doubles every text size, as a phone's setting would, while `inspect` runs.
 * Icons keep their size, and so does the poster.
 */
async function withLargeText(page, inspect) {
  const scaled = await page.evaluateHandle(() => {
    const texts = [...document.querySelectorAll("[dir=auto], span, input")]
      .map((node) => ({ node, style: getComputedStyle(node) }))
      .filter(({ style }) => style.fontFamily !== "material")
      .filter(({ node }) => !node.style.fontSize)
      .map(({ node, style }) => [node, style.fontSize, style.lineHeight]);
    for (const [node, fontSize, lineHeight] of texts) {
      node.style.fontSize = `calc(2 * ${fontSize})`;
      node.style.lineHeight = `calc(2 * ${lineHeight})`;
    }
    return texts;
  });
  await inspect();
  await scaled.evaluate((texts) => {
    for (const [node] of texts)
      node.style.fontSize = node.style.lineHeight = "";
  });
}

module.exports = { withLargeText };
