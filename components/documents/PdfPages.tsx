'use dom';

// Loaded first, the worker module makes pdf.js parse on this thread: a file URL cannot start one.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import type { DOMProps } from 'expo/dom';
import { getDocument, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';

import { PdfPage } from './PdfPage';

import { palettes } from '~/constants/theme';

const PAGE_GAP = 12;
/** Lets the last page scroll clear of the zoom buttons. */
const BOTTOM_PADDING = 72;

export type PdfPagesProps = {
  /** Null shows no page, while the web view already loads. */
  pdfUri: string | null;
  /** 1 fits the page to the width. */
  zoom: number;
  label: string;
  pageLabel: string;
  /** The file is not a prop, because every render sends all props to the web view again. */
  readBase64(uri: string): Promise<string>;
  onPageChange(pageNumber: number, pageCount: number): Promise<void>;
  onError(): Promise<void>;
  dom?: DOMProps;
};

function usePdfPages({ pdfUri, readBase64, onError }: PdfPagesProps): PDFPageProxy[] {
  const [pages, setPages] = useState<PDFPageProxy[]>([]);
  const readFile = useEffectEvent(readBase64);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (pdfUri === null) return undefined;
    let isCancelled = false;
    let loadingTask: ReturnType<typeof getDocument> | undefined;
    async function loadPages(uri: string): Promise<void> {
      const base64 = await readFile(uri);
      if (isCancelled) return;
      loadingTask = getDocument({ data: atob(base64), isEvalSupported: false });
      const pdf = await loadingTask.promise;
      const loadedPages = await Promise.all(
        Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1))
      );
      if (!isCancelled) setPages(loadedPages);
    }
    loadPages(pdfUri).catch(() => {
      if (!isCancelled) void reportError();
    });
    return () => {
      isCancelled = true;
      setPages([]);
      void loadingTask?.destroy();
    };
  }, [pdfUri]);

  return pages;
}

/** Lays out every page of a PDF, and draws only those in or next to the viewport. */
export default function PdfPages(props: PdfPagesProps): ReactElement {
  const { zoom, label, pageLabel, onPageChange, onError } = props;
  const pages = usePdfPages(props);
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });
  const [topPageIndex, setTopPageIndex] = useState(0);
  const [centerPageIndex, setCenterPageIndex] = useState(0);
  /** The viewport's top left corner, as fractions of the scrollable size; a zoom keeps it in view. */
  const anchorRef = useRef({ x: 0, y: 0 });

  const paperSize = pages[0]?.getViewport({ scale: 1 }) ?? { width: 1, height: 1 };
  const pageWidth = Math.max(viewportSize.width - 2 * PAGE_GAP, 0) * zoom;
  const pageHeight = (pageWidth * paperSize.height) / paperSize.width;
  const pageStride = pageHeight + PAGE_GAP;
  const lastDrawnIndex = topPageIndex + Math.ceil(viewportSize.height / pageStride) + 1;

  useEffect(() => {
    const scroller = scrollerRef.current;
    if (!scroller) return undefined;
    const observer = new ResizeObserver(() =>
      setViewportSize({ width: scroller.clientWidth, height: scroller.clientHeight })
    );
    observer.observe(scroller);
    return () => observer.disconnect();
  }, []);

  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    scroller?.scrollTo(
      anchorRef.current.x * scroller.scrollWidth,
      anchorRef.current.y * scroller.scrollHeight
    );
  }, [zoom]);

  const reportPage = useEffectEvent(onPageChange);
  useEffect(() => {
    if (pages.length === 0) return;
    void reportPage(Math.min(centerPageIndex + 1, pages.length), pages.length);
  }, [centerPageIndex, pages]);

  function handleScroll(scroller: HTMLDivElement): void {
    const { scrollLeft, scrollTop, scrollWidth, scrollHeight, clientHeight } = scroller;
    anchorRef.current = {
      x: scrollLeft / scrollWidth,
      y: scrollTop / scrollHeight,
    };
    setTopPageIndex(Math.max(Math.floor(scrollTop / pageStride), 0));
    setCenterPageIndex(Math.floor((scrollTop + clientHeight / 2) / pageStride));
  }

  return (
    <div
      ref={scrollerRef}
      role="region"
      aria-label={label}
      tabIndex={0}
      onScroll={(event) => handleScroll(event.currentTarget)}
      style={{ position: 'absolute', inset: 0, overflow: 'auto', overflowAnchor: 'none' }}>
      <div
        style={{
          display: 'grid',
          gap: PAGE_GAP,
          padding: `${PAGE_GAP}px ${PAGE_GAP}px ${BOTTOM_PADDING}px`,
          width: 'max-content',
        }}>
        {pages.map((page, index) => (
          <div
            key={page.pageNumber}
            style={{
              width: pageWidth,
              height: pageHeight,
              background: palettes.light.background,
              boxShadow: `0 1px 3px -1px ${palettes.light.scrim}`,
            }}>
            {pageWidth > 0 && index >= topPageIndex - 1 && index <= lastDrawnIndex && (
              <PdfPage
                page={page}
                width={pageWidth}
                label={`${pageLabel} ${page.pageNumber}`}
                onError={() => void onError()}
              />
            )}
          </div>
        ))}
      </div>
    </div>
  );
}
