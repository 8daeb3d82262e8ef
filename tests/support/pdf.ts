/** Prints a document as Chromium would, and reads the text of each page back with its places. */
export async function printAndRead(page, html, path) {
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  const bytes = await page.pdf({ preferCSSPageSize: true, path });
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const printed = await pdf.getPage(number);
    const { items } = await printed.getTextContent();
    const [, , width, height] = printed.view;
    pages.push({
      width,
      height,
      text: items
        .map(({ str, hasEOL }) => str + (hasEOL ? ' ' : ''))
        .join('')
        .replace(/\s+/g, ' '),
      runs: items
        .filter(({ str }) => str.trim())
        .map(({ str, width, height, transform: [, , , , left, bottom] }) => ({
          str,
          left,
          right: left + width,
          bottom,
          top: bottom + height,
        })),
    });
  }
  await pdf.destroy();
  return pages;
}

/** The pairs of text runs that are printed over each other by more than a point. */
export function overlapsOn({ runs }) {
  return runs.flatMap((a, index) =>
    runs
      .slice(index + 1)
      .filter(
        (b) =>
          Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
          Math.min(a.top, b.top) - Math.max(a.bottom, b.bottom) > 1,
      )
      .map((b) => [a.str, b.str]),
  );
}
