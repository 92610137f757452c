import { createServer } from 'node:http';

import { handlePrintRequest } from './printHandler';

createServer(handlePrintRequest).listen(Number(process.env.PRINTER_PORT), '127.0.0.1');
