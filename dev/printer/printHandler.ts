import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { z } from 'zod';

import { renderPdf } from './pdfRenderer';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const printRequestSchema = z.object({
  html: z.string(),
  pageLayout: z.object({ width: z.number(), height: z.number(), margin: z.number() }),
});

/** Answers a POST of `{ html, pageLayout }` with a PDF, for pages served from this computer. */
export async function handlePrintRequest(
  request: IncomingMessage,
  response: ServerResponse
): Promise<void> {
  const { origin = '' } = request.headers;
  if (!LOOPBACK_ORIGIN_PATTERN.test(origin)) {
    response.writeHead(403).end(`Origin "${origin}" is not a loopback origin`);
    return;
  }
  response.setHeader('Access-Control-Allow-Origin', origin);
  try {
    const { html, pageLayout } = printRequestSchema.parse(await json(request));
    const pdf = await renderPdf(html, pageLayout);
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    console.error(`Printing failed: ${error}`);
    response.writeHead(500).end(String(error));
  }
}
