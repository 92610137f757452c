// Serves the exported dev entry and the printer on loopback.
import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import serveStatic from 'serve-static';

import { E2E_PORT } from './ports';

import { handlePrintRequest } from '~/dev/printer/printHandler';

const exportDirectory = path.resolve(__dirname, '../../dev/dist');
const serveFile = serveStatic(exportDirectory);

createServer((request, response) => {
  if (request.url === '/print') {
    void handlePrintRequest(request, response);
    return;
  }
  serveFile(request, response, () => {
    // Any other path is a route of the app.
    response.setHeader('Content-Type', 'text/html');
    createReadStream(path.join(exportDirectory, 'index.html')).pipe(response);
  });
}).listen(E2E_PORT, '127.0.0.1');
