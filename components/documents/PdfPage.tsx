// Runs inside the web view of PdfPages.
import type { PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

/** iOS refuses a canvas of more than 16 megapixels, and a page this wide has about 8. */
const MAX_CANVAS_WIDTH = 2400;

type PdfPageProps = {
  page: PDFPageProxy;
  /** In CSS pixels. */
  width: number;
  label: string;
  onError(): void;
};

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

/** `getTextContent` iterates its stream with `for await`, which WebKit does not support. */
async function readPageText(page: PDFPageProxy): Promise<string> {
  const stream: ReadableStream<TextContent> = page.streamTextContent();
  const reader = stream.getReader();
  let text = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    for (const item of chunk.value.items) {
      if ('str' in item) text += item.hasEOL ? `${item.str} ` : item.str;
    }
  }
  return text;
}

/** Draws the page while it is mounted, and gives screen readers its text. */
export function PdfPage({ page, width, label, onError }: PdfPageProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [text, setText] = useState('');
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const canvasWidth = Math.min(width * window.devicePixelRatio, MAX_CANVAS_WIDTH);
    const scale = canvasWidth / page.getViewport({ scale: 1 }).width;
    const viewport = page.getViewport({ scale });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    canvas.style.cssText = 'display: block; width: 100%; height: 100%';

    let isCancelled = false;
    const renderTask = page.render({ canvas, viewport });
    async function showPage(): Promise<void> {
      await renderTask.promise;
      // The previous canvas stays until now, so that a zoom never shows a blank page.
      containerRef.current?.replaceChildren(canvas);
      setText(await readPageText(page));
    }
    showPage().catch(() => {
      if (!isCancelled) reportError();
    });
    return () => {
      isCancelled = true;
      renderTask.cancel();
    };
  }, [page, width]);

  // Frees the page's decoded photos.
  useEffect(() => () => void page.cleanup(), [page]);

  return (
    <div
      ref={containerRef}
      role="img"
      aria-label={`${label}. ${text}`}
      style={{ height: '100%' }}
    />
  );
}
