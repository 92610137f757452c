import type { APIRequestContext } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, test } from './support/fixtures';
import { readPdf } from './support/pdf';
import { E2E_PORT } from './support/ports';

const IMAGE_SERVER_PORT = E2E_PORT + 1;
const A4_LAYOUT = { width: 595, height: 842, margin: 42 };

function postHtml(request: APIRequestContext, html: string, origin = 'http://localhost') {
  return request.post('/print', { headers: { origin }, data: { html, pageLayout: A4_LAYOUT } });
}

async function printHtml(request: APIRequestContext, html: string) {
  const response = await postHtml(request, html);
  return readPdf(await response.body());
}

test('the browser printer prints on the requested page size', async ({ request }) => {
  const { pageSize } = await printHtml(request, '<p>Año</p>');

  expect(pageSize).toEqual({ width: expect.closeTo(595, 0), height: expect.closeTo(842, 0) });
});

test('the browser printer runs no script', async ({ request }) => {
  const { text } = await printHtml(request, '<p>Año</p><script>document.write("ran")</script>');

  expect(text).toBe('Año');
});

test('the browser printer sends no request', async ({ request }) => {
  const requestedUrls: string[] = [];
  const imageServer = createServer(({ url = '' }, response) => {
    requestedUrls.push(url);
    response.end();
  }).listen(IMAGE_SERVER_PORT, '127.0.0.1');
  await once(imageServer, 'listening');

  await printHtml(request, `<img src="http://127.0.0.1:${IMAGE_SERVER_PORT}/logo.png">`);
  imageServer.close();

  expect(requestedUrls).toEqual([]);
});

test('the browser printer refuses a page from another origin', async ({ request }) => {
  const response = await postHtml(request, '<p>Año</p>', 'https://other.example');

  expect(response.status()).toBe(403);
});
