const formatPdfDate = epochMs =>
  `D:${new Date(epochMs).toISOString().replace(/\D/g, '').slice(0, 14)}+00'00'`;

function serializePdf(objects) {
  let text = '%PDF-1.4\n';
  let crossReferences = '0000000000 65535 f \n';
  objects.forEach((object, index) => {
    crossReferences += `${String(text.length).padStart(10, '0')} 00000 n \n`;
    text += `${index + 1} 0 obj\n<<${object}>>\nendobj\n`;
  });
  const size = objects.length + 1;
  const trailer = `trailer\n<</Size ${size} /Root 2 0 R /Info 1 0 R>>`;
  text += `xref\n0 ${size}\n${crossReferences}${trailer}\nstartxref\n${text.length}\n%%EOF`;
  return new Uint8Array(Buffer.from(text));
}

/**
 * A valid PDF with one blank page per element of class `page` in `html`, and
 * the date entries that Chromium writes.
 */
export function printBlankPdf({html, pageWidth, pageHeight}, epochMs) {
  const pageCount = html.match(/class="(?:[^"]* )?page[ "]/g)?.length ?? 1;
  const pages = Array(pageCount).fill(
    `/Type /Page /Parent 3 0 R /MediaBox [0 0 ${pageWidth} ${pageHeight}]`,
  );
  const pageReferences = pages.map((_, index) => `${index + 4} 0 R`).join(' ');
  const date = formatPdfDate(epochMs);
  const bytes = serializePdf([
    `/CreationDate (${date})\n/ModDate (${date})`,
    '/Type /Catalog /Pages 3 0 R',
    `/Type /Pages /Count ${pageCount} /Kids [${pageReferences}]`,
    ...pages,
  ]);
  return {bytes, pageCount};
}
