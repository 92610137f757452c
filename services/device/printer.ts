/** Page dimensions in points; `margin` applies to all four sides. */
export type PageLayout = { width: number; height: number; margin: number };

export interface Printer {
  /**
   * Renders `html` to a PDF in the cache directory and resolves to its URI. The printer applies
   * the page size and margin, so `html` must not set them in `@page`.
   */
  printToFile(html: string, pageLayout: PageLayout): Promise<string>;
}
