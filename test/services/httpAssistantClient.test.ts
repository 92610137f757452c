import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { createHttpAssistantClient } from '~/services/assistant/httpAssistantClient';

type Responder = (response: ServerResponse) => void;

let server: Server | undefined;

function replyWith(status: number, body: unknown, headers = {}): Responder {
  return (response) => response.writeHead(status, headers).end(JSON.stringify(body));
}

const dropConnection: Responder = (response) => response.destroy();

/** Serves the nth request with the nth responder, and repeats the last one. */
async function startServer(responders: Responder[], timeoutMs?: number) {
  const requests: { method?: string; url?: string; body: string }[] = [];
  server = createServer(async (request, response) => {
    requests.push({ method: request.method, url: request.url, body: await readText(request) });
    responders[Math.min(requests.length, responders.length) - 1](response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const client = createHttpAssistantClient(`http://127.0.0.1:${port}`, timeoutMs);
  return {
    client,
    requests,
    run: (signal?: AbortSignal) => client.run('report', 'x', 'en', signal),
  };
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

test('posts only the mode, the text and the language', async () => {
  const { client, requests } = await startServer([replyWith(200, { text: 'Informe' })]);

  const result = await client.run('translate', 'Report', 'es');

  expect(result).toEqual({ text: 'Informe' });
  expect(requests).toEqual([
    {
      method: 'POST',
      url: '/assistant',
      body: '{"mode":"translate","text":"Report","language":"es"}',
    },
  ]);
});

test('succeeds on the second retry after two network errors', async () => {
  const { run } = await startServer([
    dropConnection,
    dropConnection,
    replyWith(200, { text: 'Done' }),
  ]);

  expect(await run()).toEqual({ text: 'Done' });
});

test('reports the server as unreachable after two retries', async () => {
  const { run, requests } = await startServer([dropConnection]);

  await expect(run()).rejects.toMatchObject({ reason: 'unreachable' });
  expect(requests).toHaveLength(3);
});

test.each([
  [413, 'text_too_long', 'tooLong'],
  [422, 'invalid_request', 'failed'],
  [500, 'internal_error', 'failed'],
  [502, 'model_refused', 'refused'],
  [502, 'model_truncated', 'tooLong'],
  [502, 'model_error', 'failed'],
  [503, 'not_configured', 'notConfigured'],
  [503, 'unavailable', 'unavailable'],
  [504, 'model_timeout', 'timeout'],
])('reports %i %s as %s without a retry', async (status, code, reason) => {
  const { run, requests } = await startServer([replyWith(status, { code, message: '' })]);

  await expect(run()).rejects.toMatchObject({ reason });
  expect(requests).toHaveLength(1);
});

test.each([
  ['42', 'rateLimitedMinutes', 1],
  ['61', 'rateLimitedMinutes', 2],
  ['7300', 'rateLimitedHours', 3],
  ['', 'rateLimitedMinutes', 1],
])('rounds Retry-After %p up to %s %i', async (retryAfter, reason, count) => {
  const { run } = await startServer([
    replyWith(429, { code: 'rate_limited' }, { 'Retry-After': retryAfter }),
  ]);

  await expect(run()).rejects.toMatchObject({ reason, translationParams: { count } });
});

test.each([
  [200, '<html>Sign in to this Wi-Fi</html>'],
  [200, { text: ' ' }],
  [202, { text: 'Queued' }],
  [502, '<html>Bad Gateway</html>'],
])('never returns a %i with the body %p as a result', async (status, body) => {
  const { run } = await startServer([replyWith(status, body)]);

  await expect(run()).rejects.toMatchObject({ reason: 'unreachable' });
});

test('times out on a response that never ends', async () => {
  const { run } = await startServer([(response) => response.write('{')], 200);

  await expect(run()).rejects.toMatchObject({ reason: 'timeout' });
});

test('counts the delay before a retry against the timeout', async () => {
  const { run } = await startServer([dropConnection, replyWith(200, { text: 'Late' })], 200);

  await expect(run()).rejects.toMatchObject({ reason: 'timeout' });
});

test('a cancelled request is not retried', async () => {
  const controller = new AbortController();
  const { run, requests } = await startServer([() => controller.abort()]);

  await expect(run(controller.signal)).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  expect(requests).toHaveLength(1);
});

test('the health check passes when the assistant is available', async () => {
  const { client, requests } = await startServer([replyWith(200, { assistant: 'available' })]);

  await client.checkHealth();

  expect(requests).toEqual([{ method: 'GET', url: '/health', body: '' }]);
});

test.each([
  ['not_configured', 'notConfigured'],
  ['unavailable', 'unavailable'],
])('the health check reports the status %s as %s', async (assistant, reason) => {
  const { client } = await startServer([replyWith(200, { assistant })]);

  await expect(client.checkHealth()).rejects.toMatchObject({ reason });
});

test('a client without an address is not configured', async () => {
  await expect(createHttpAssistantClient(null).checkHealth()).rejects.toMatchObject({
    reason: 'notConfigured',
  });
});

test('serverHost leaves out the scheme and the path', () => {
  expect(createHttpAssistantClient('https://api.example.com/v1').serverHost).toBe(
    'api.example.com'
  );
});
