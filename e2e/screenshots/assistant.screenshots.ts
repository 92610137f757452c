import { once } from 'node:events';
import { createServer } from 'node:http';

import { CANNED_RESULTS } from '~/dev/fakeAssistant';
import type { OpenOptions } from '~/e2e/support/appDriver';
import { pressButton } from '~/e2e/support/controls';
import { E2E_PORT } from '~/e2e/support/ports';
import { test as sceneTest } from '~/e2e/support/scenes';
import { buildJob, buildJobDetails, buildWritingDraft } from '~/test/support/builders';
import type { WritingDraft } from '~/types/writingDraft';

const NOTES =
  'cambie el boiler de 40 gal. puse Rheem XG40T06EC36U1 y flex de 3/4". el viejo estava liqueando por abajo. $1,285.00 con labor, dejo $500 de deposito';

/** Answers every request with `reply`, or never while it is null. */
type FakeServer = { url: string; reply: { status: number; body?: object } | null };

const FAKE_SERVER_PORT = E2E_PORT + 1;
const REPLY_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*',
  'Access-Control-Expose-Headers': '*',
  'Retry-After': '20000',
};

const test = sceneTest.extend<{ fakeServer: FakeServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  async fakeServer({}, provide) {
    const fakeServer: FakeServer = { url: `http://127.0.0.1:${FAKE_SERVER_PORT}`, reply: null };
    const server = createServer((request, response) => {
      const reply = request.method === 'OPTIONS' ? { status: 204, body: {} } : fakeServer.reply;
      if (reply) response.writeHead(reply.status, REPLY_HEADERS).end(JSON.stringify(reply.body));
    });
    await once(server.listen(FAKE_SERVER_PORT, '127.0.0.1'), 'listening');
    await provide(fakeServer);
    server.closeAllConnections();
    server.close();
  },
});

function createNotesTab(writingDrafts: WritingDraft[] = []): OpenOptions {
  return {
    path: '/jobs/job-1?tab=notes',
    changes: [{ jobDetails: buildJobDetails({ job: buildJob({ notes: NOTES }), writingDrafts }) }],
    preferences: { assistantEnabled: true },
    settings: { assistantMode: 'succeed' },
  };
}

test('assistant request and result', async ({ app, page, t, capture, language }) => {
  await app.open(createNotesTab());
  await pressButton(page, t('assistant.title'));
  await capture('assistant-request');

  const sourceField = page.getByLabel(t('assistant.request.text'));
  await sourceField.fill('');
  await pressButton(page, t('assistant.request.send'));
  await page.getByText(t('assistant.request.textRequired')).scrollIntoViewIfNeeded();
  await capture('assistant-request-empty');
  await sourceField.fill(`${NOTES}\n`.repeat(70));
  await capture('assistant-request-too-long');
  await sourceField.fill(NOTES);

  await app.setSettings({ assistantMode: 'refuse' });
  await pressButton(page, t('assistant.request.send'));
  await capture('assistant-refused');

  await app.setSettings({ assistantMode: 'succeed' });
  await pressButton(page, t('assistant.request.send'));
  await capture('assistant-result');

  await page
    .getByLabel(t('assistant.result.label'), { exact: true })
    .fill(CANNED_RESULTS[language].replace('285', '258').replace('U1', 'U7'));
  await capture('assistant-result-changed');
});

test('assistant server states', async ({ app, page, t, capture, fakeServer }) => {
  await app.open({ ...createNotesTab(), settings: { apiUrl: fakeServer.url } });

  fakeServer.reply = { status: 502 };
  await pressButton(page, t('assistant.title'));
  await page.getByText(t('assistant.errors.unreachable.title')).waitFor();
  await capture('assistant-unreachable');

  for (const assistant of ['not_configured', 'unavailable', 'available']) {
    fakeServer.reply = { status: 200, body: { assistant } };
    await pressButton(page, t('common.actions.retry'));
    if (assistant !== 'available') await capture(`assistant-${assistant.replace('_', '-')}`);
  }

  await page.getByRole('button', { name: t('assistant.request.send') }).waitFor();
  fakeServer.reply = { status: 429 };
  await pressButton(page, t('assistant.request.send'));
  await capture('assistant-rate-limited');

  fakeServer.reply = null;
  await pressButton(page, t('assistant.request.send'));
  await capture('assistant-writing');
  await page.getByText(t('assistant.errors.timeout.title')).waitFor({ timeout: 30_000 });
  await capture('assistant-timeout');
  await pressButton(page, t('common.actions.close'));

  await pressButton(page, t('assistant.title'));
  await capture('assistant-connecting');
  await pressButton(page, t('common.actions.close'));

  await app.setSettings({ isOffline: true });
  await page.getByText(t('assistant.errors.offline.title')).scrollIntoViewIfNeeded();
  await capture('assistant-button-offline');
  await pressButton(page, t('assistant.title'));
  await capture('assistant-offline');
});

test('assistant settings', async ({ app, page, t, capture }) => {
  await app.open({ ...createNotesTab(), preferences: {} });
  await pressButton(page, t('assistant.title'));
  await capture('assistant-off');

  await pressButton(page, t('common.actions.openSettings'));
  await page.getByRole('switch').click();
  await capture('assistant-settings');

  await app.open({ path: '/settings/assistant' });
  await page.getByRole('switch').waitFor();
  await capture('assistant-settings-not-configured');
});

test('drafts', async ({ app, page, t, capture, language }) => {
  await app.open(createNotesTab());
  await page.getByText(t('assistant.drafts.emptyMessage')).scrollIntoViewIfNeeded();
  await capture('drafts-empty');
  await pressButton(page, t('assistant.drafts.writeLabel'));
  await capture('draft-new');

  const message = 'Buenas tardes, Sra. Ruiz. Ya quedó instalado su calentador nuevo.';
  await app.open(
    createNotesTab([
      buildWritingDraft({ id: 'message', kind: 'message', language: 'es', body: message }),
      buildWritingDraft({ language, body: CANNED_RESULTS[language] }),
    ])
  );
  const deleteButton = page.getByRole('button', { name: `${t('common.actions.delete')}:` }).last();
  await deleteButton.scrollIntoViewIfNeeded();
  await capture('drafts');

  await deleteButton.click();
  await capture('draft-delete');
  await pressButton(page, t('common.actions.cancel'));

  await page.getByText(t('assistant.drafts.printed')).click();
  await capture('draft-edit');
});
