export type PdfContent = {
  /** Every page's text, with each run of white space as one space. */
  text: string;
  pageTexts: string[];
  imageCount: number;
  /** Of the first page, in points. */
  pageSize: { width: number; height: number };
};

export async function readPdf(buffer: Buffer): Promise<PdfContent> {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(buffer) }).promise;
  const pageTexts: string[] = [];
  let imageCount = 0;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const runs = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''));
    pageTexts.push(runs.join('').replace(/\s+/g, ' '));
    const { fnArray } = await page.getOperatorList();
    imageCount += fnArray.filter((operator) => operator === OPS.paintImageXObject).length;
  }
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  await pdf.destroy();
  return { text: pageTexts.join(' '), pageTexts, imageCount, pageSize: { width, height } };
}
