import { writeFile } from 'node:fs/promises';

import { pressButton } from '~/e2e/support/controls';
import { test } from '~/e2e/support/scenes';

const DOCUMENTS = [
  { name: 'estimate', kind: 'estimate', jobId: 'active-estimated' },
  { name: 'invoice', kind: 'invoice', jobId: 'active-with-media' },
  { name: 'receipt', kind: 'invoice', jobId: 'completed-paid' },
  { name: 'report', kind: 'report', jobId: 'active-with-media' },
];

test('every kind of PDF, as a preview and as a file', async ({
  app,
  page,
  t,
  language,
  capture,
}) => {
  await app.open({ dataset: 'sample' });
  for (const { name, kind, jobId } of DOCUMENTS) {
    await app.restart(`/jobs/${jobId}/preview?kind=${kind}`);
    if (kind === 'report') await pressButton(page, t('documents.notes.include'));
    await page.getByRole('button', { name: t('documents.viewer.zoomIn') }).waitFor();
    await capture(`pdf-${name}`);

    await pressButton(page, t('common.actions.share'));
    const [file] = await app.readSharedFiles();
    await writeFile(`screenshots/${name}-${language}.pdf`, file.buffer);
  }
});
