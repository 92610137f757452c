import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { json as readJson } from 'node:stream/consumers';

import { test as appTest, expect } from './fixtures';
import { E2E_PORT } from './ports';

type ModelRequest = { messages: { role: string; content: string }[] };

/** The model answers every request with `reply`, and records it in `requests`. */
type Model = { url: string; reply: string; requests: ModelRequest[] };

const SERVER_PORT = E2E_PORT + 1;
const MODEL_PORT = E2E_PORT + 2;
const STARTUP_TIMEOUT_MS = 60_000;

export const test = appTest.extend<{ model: Model; apiUrl: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  async model({}, provide) {
    const model: Model = { url: `http://127.0.0.1:${MODEL_PORT}`, reply: 'Done.', requests: [] };
    const server = createServer(async (request, response) => {
      model.requests.push((await readJson(request)) as ModelRequest);
      const choice = { message: { content: model.reply }, finish_reason: 'stop' };
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify({ choices: [choice] }));
    });
    await once(server.listen(MODEL_PORT, '127.0.0.1'), 'listening');
    await provide(model);
    server.closeAllConnections();
    server.close();
  },

  /** Starts the real server on the development database, with a quota of one request. */
  async apiUrl({ model, request }, provide) {
    const apiUrl = `http://127.0.0.1:${SERVER_PORT}`;
    const serverProcess = spawn(
      process.execPath,
      ['--import', 'tsx', 'scripts/runServerPython.ts', '-m', 'dev'],
      {
        cwd: path.resolve(__dirname, '../..'),
        stdio: ['ignore', 'ignore', 'inherit'],
        env: {
          ...process.env,
          BIND_ADDRESS: '127.0.0.1',
          PORT: String(SERVER_PORT),
          LLM_BASE_URL: model.url,
          // A new secret makes this run a new client, whatever counters the database holds.
          RATE_LIMIT_SECRET: randomBytes(32).toString('hex'),
          RATE_LIMIT_CLIENT_PER_DAY: '1',
        },
      }
    );
    const exitPromise = once(serverProcess, 'exit');
    try {
      await expect(async () => {
        const response = await request.get(`${apiUrl}/health`);
        expect(await response.json()).toEqual({ assistant: 'available' });
      }).toPass({ timeout: STARTUP_TIMEOUT_MS });
      await provide(apiUrl);
    } finally {
      serverProcess.kill();
      await exitPromise;
    }
  },
});

export { expect };
