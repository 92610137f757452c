/** A run of text, in points from the page's lower left corner; `y` is its baseline. */
export type TextRun = {
  text: string;
  pageNumber: number;
  x: number;
  y: number;
  width: number;
  fontSize: number;
};

/** Glyph widths are rounded, so neighboring runs may share this many points. */
const OVERLAP_TOLERANCE = 1;

export async function readTextRuns(buffer: Buffer): Promise<TextRun[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(buffer) }).promise;
  const runs: TextRun[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    for (const item of items) {
      if (!('str' in item) || item.str.trim() === '') continue;
      const [fontSize, , , , x, y] = item.transform;
      runs.push({ text: item.str, pageNumber, x, y, width: item.width, fontSize });
    }
  }
  await pdf.destroy();
  return runs;
}

function areOverlapping(first: TextRun, second: TextRun): boolean {
  return (
    first.pageNumber === second.pageNumber &&
    Math.abs(first.y - second.y) < Math.min(first.fontSize, second.fontSize) &&
    first.x + OVERLAP_TOLERANCE < second.x + second.width &&
    second.x + OVERLAP_TOLERANCE < first.x + first.width
  );
}

export function findOverlappingRuns(runs: TextRun[]): TextRun[] {
  return runs.filter((run) => runs.some((other) => other !== run && areOverlapping(run, other)));
}
