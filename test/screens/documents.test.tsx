import { fireEvent, screen } from 'expo-router/testing-library';

import { commitJobChange } from '~/services/jobCommit';
import { saveSignature } from '~/services/signatureService';
import type { FakeServices } from '~/test/fakes/fakeServices';
import { buildJob, buildLineItem, buildProfile } from '~/test/support/builders';
import { createDocumentServices, previewAndSave } from '~/test/support/documentServices';
import { advanceTime, press, renderApp, typeText } from '~/test/support/renderApp';

const DOCUMENTS_TAB_URL = '/jobs/job-1?tab=documents';
const INVOICE_URL = '/jobs/job-1/preview?kind=invoice';
const REPORT_URL = '/jobs/job-1/preview?kind=report';

async function readPreview(): Promise<string> {
  return (await screen.findByTestId('pdf-page')).props.accessibilityValue.text;
}

async function readDocuments({ repository }: FakeServices) {
  return (await repository.readJobDetails('job-1')).documents;
}

describe('preview', () => {
  test('Share saves the invoice and shares the previewed file', async () => {
    const services = createDocumentServices();
    await renderApp(services, DOCUMENTS_TAB_URL);
    await press('Invoice');
    const text = await readPreview();

    await press('Share');

    expect(await readDocuments(services)).toMatchObject([{ number: 'INV-0001' }]);
    expect(services.shareSheet.fileShares).toMatchObject([[{ text }]]);
  });

  test('double-submit: Save pressed twice and Share at once store one invoice', async () => {
    const services = createDocumentServices();
    await renderApp(services, INVOICE_URL);
    await readPreview();

    const buttons = ['Save', 'Save', 'Share'].map((name) => screen.getByRole('button', { name }));
    buttons.forEach((button) => fireEvent.press(button));
    await advanceTime();

    expect(await readDocuments(services)).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();
  });

  test('a number taken meanwhile shares nothing and shows the next one', async () => {
    const services = createDocumentServices();
    await renderApp(services, INVOICE_URL);
    await readPreview();
    void services.repository.commit(() => ({ profile: buildProfile({ nextInvoiceNo: 2 }) }));
    await advanceTime();

    await press('Share');

    expect(services.shareSheet.fileShares).toEqual([]);
    expect(await readPreview()).toContain('INV-0002');
  });

  test('leaving deletes the preview file', async () => {
    const services = createDocumentServices();
    await renderApp(services, DOCUMENTS_TAB_URL);
    await press('Invoice');
    await readPreview();

    await press('Back');

    expect(services.fileSystem.listFiles(services.fileSystem.cacheDirectoryUri)).toEqual([]);
  });

  test('switches one document to Spanish and keeps the interface in English', async () => {
    await renderApp(createDocumentServices(), INVOICE_URL);

    await press('View in Spanish');

    expect(await readPreview()).toContain('Saldo pendiente');
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  test('changes the due date of one invoice', async () => {
    await renderApp(createDocumentServices({}, { paymentTermDays: 15 }), INVOICE_URL);

    await press('Due Jan 25');
    await press('30 days after issue', 'radio');

    expect(await readPreview()).toContain('February 9, 2027');
  });

  test('names a line whose price is zero', async () => {
    const lineItems = [buildLineItem({ description: 'Drain valve', unitPrice: '0' })];

    await renderApp(createDocumentServices({ lineItems }), INVOICE_URL);

    expect(await screen.findByText('This item has a price of zero: Drain valve')).toBeVisible();
  });

  test('an invoice without line items leads to the Pricing tab', async () => {
    await renderApp(createDocumentServices({ lineItems: [] }), DOCUMENTS_TAB_URL);
    await press('Invoice');

    await press('Go to Pricing');

    expect(screen.getByRole('tab', { name: 'Pricing' })).toBeSelected();
  });

  test('prints again after a failure', async () => {
    const services = createDocumentServices();
    jest.spyOn(services.printer, 'printToFile').mockRejectedValueOnce(new Error('Timed out'));
    await renderApp(services, INVOICE_URL);

    await press('Try again');

    expect(await readPreview()).toContain('INV-0001');
  });
});

describe('notes in a report', () => {
  const notes = 'Gate code 4471';

  test('the first report shows the notes and prints nothing until the owner answers', async () => {
    const services = createDocumentServices({ job: buildJob({ notes }) });

    await renderApp(services, REPORT_URL);

    expect(await screen.findByText(notes)).toBeVisible();
    expect(services.printer.printJobs).toEqual([]);
  });

  test('the preview can reverse the answer', async () => {
    await renderApp(createDocumentServices({ job: buildJob({ notes }) }), REPORT_URL);
    await press('Include notes');
    expect(await readPreview()).toContain(notes);

    await press('Include notes', 'checkbox');

    expect(await readPreview()).not.toContain(notes);
  });
});

describe('Documents tab', () => {
  test('says that there are no documents yet', async () => {
    await renderApp(createDocumentServices(), DOCUMENTS_TAB_URL);

    expect(await screen.findByText('No documents yet')).toBeVisible();
  });

  test('offers a revision when the total differs from the saved invoice', async () => {
    const services = createDocumentServices();
    await previewAndSave(services);
    await commitJobChange(services, 'job-1', () => ({ job: { taxRatePct: '10' } }));
    await renderApp(services, DOCUMENTS_TAB_URL);
    await screen.findByText('Invoice INV-0001 is for $50.00, but the job now totals $55.00.');

    await press('Revise invoice');
    await readPreview();
    await press('Save');
    await press('Back');

    expect(screen.getByRole('button', { name: /INV-0001.*\$55\.00 · Version 2/ })).toBeVisible();
    expect(screen.queryByText('Revise invoice')).toBeNull();
  });
});

describe('signature', () => {
  test('a signed estimate shows who signed it', async () => {
    await renderApp(createDocumentServices(), DOCUMENTS_TAB_URL);
    await press(/^Estimate approval/);
    fireEvent.press(await screen.findByLabelText('Signature area'));

    await press('Confirm');

    expect(await screen.findByText('Signed by Ana Ruiz on Jan 10, 2027')).toBeVisible();
  });

  test('the preview says why an outdated signature is left out', async () => {
    const services = createDocumentServices();
    await saveSignature(services, 'job-1', 'completion', { signerName: 'Ana', pngBase64: 'aW5r' });
    await commitJobChange(services, 'job-1', () => ({ job: { taxRatePct: '10' } }));

    await renderApp(services, INVOICE_URL);

    expect(await screen.findByText(/changed after signing, so new PDFs leave/)).toBeVisible();
  });
});

describe('document settings', () => {
  test('the example follows the prefix as it is typed', async () => {
    await renderApp(createDocumentServices({}, { nextInvoiceNo: 9 }), '/settings/documents');

    await typeText('Invoice prefix', 'F/27/');

    expect(screen.getByText('Next invoice: F/27/0009')).toBeVisible();
  });

  test('a lower next number is refused beside its field', async () => {
    await renderApp(createDocumentServices({}, { nextInvoiceNo: 9 }), '/settings/documents');
    await typeText('Next number for invoices', '8');

    await press('Save');

    expect(screen.getByText('Numbers only go up. Enter 9 or more.')).toBeVisible();
  });

  test('a higher next number is stored after a confirmation', async () => {
    const services = createDocumentServices();
    await renderApp(services, '/settings/documents');
    await typeText('Next number for invoices', '120');

    await press('Save');
    await press('Skip ahead');

    expect(services.repository.getRecords().profile?.nextInvoiceNo).toBe(120);
  });
});
