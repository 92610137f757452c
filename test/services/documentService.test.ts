import { toDocumentSettingsInput } from '~/domain/documentSettings';
import {
  OutdatedPreviewError,
  saveDocument,
  saveDocumentSettings,
} from '~/services/documentService';
import { shareDocument } from '~/services/documentShareService';
import { commitJobChange } from '~/services/jobCommit';
import {
  createPersistentServices,
  restartServices,
  type FakeServices,
} from '~/test/fakes/fakeServices';
import {
  buildCustomerFields,
  buildJob,
  buildJobDetails,
  buildLineItem,
  buildPayment,
  buildProfile,
} from '~/test/support/builders';
import {
  createDocumentServices,
  previewAndSave,
  previewJob,
} from '~/test/support/documentServices';
import type { Job } from '~/types/job';

function addJob({ repository }: FakeServices, jobId: string) {
  const lineItems = [buildLineItem({ jobId })];
  return repository.commit(() => ({
    jobDetails: buildJobDetails({ job: buildJob({ id: jobId }), lineItems }),
  }));
}

function changeJob(services: FakeServices, job: Partial<Job>) {
  return commitJobChange(services, 'job-1', () => ({ job }));
}

function getProfile({ repository }: FakeServices) {
  return repository.getRecords().profile!;
}

async function readDocuments({ repository }: FakeServices) {
  return (await repository.readJobDetails('job-1')).documents;
}

function readStoredFile({ fileSystem, repository }: FakeServices, path: string) {
  return fileSystem.readText(repository.getFileUri(path));
}

describe('numbering', () => {
  test('number-gap: previews and other kinds of document consume no invoice number', async () => {
    const services = createDocumentServices({}, { nextInvoiceNo: 5 });
    await previewJob(services);
    await previewJob(services);
    await previewAndSave(services, { kind: 'estimate' });
    await previewAndSave(services, { kind: 'report' });

    const invoice = await previewAndSave(services);

    expect(invoice.number).toBe('INV-0005');
    expect(getProfile(services).nextInvoiceNo).toBe(6);
  });

  test('number-reuse: the number of a deleted job stays used after a restart', async () => {
    let services = await createPersistentServices();
    await services.repository.commit(() => ({ profile: buildProfile({ nextInvoiceNo: 12 }) }));
    await addJob(services, 'job-a');
    const firstInvoice = await previewAndSave(services, { jobId: 'job-a' });
    await services.repository.commit(() => ({ deletedJobId: 'job-a' }));
    services = await restartServices(services);
    await saveDocumentSettings(services, toDocumentSettingsInput(getProfile(services)));
    await addJob(services, 'job-b');

    const secondInvoice = await previewAndSave(services, { jobId: 'job-b' });

    expect([firstInvoice.number, secondInvoice.number]).toEqual(['INV-0012', 'INV-0013']);
    expect(getProfile(services).nextInvoiceNo).toBe(14);
  });

  test('double-submit: two saves at once store one invoice', async () => {
    const services = createDocumentServices({}, { nextInvoiceNo: 21 });
    const preview = await previewJob(services);

    const results = await Promise.all([
      saveDocument(services, preview),
      saveDocument(services, preview),
    ]);

    expect(await readDocuments(services)).toMatchObject([{ number: 'INV-0021' }]);
    expect(results[1]).toEqual(results[0]);
    expect(getProfile(services).nextInvoiceNo).toBe(22);
  });

  test('refuses a preview whose number another job has taken', async () => {
    const services = createDocumentServices();
    await addJob(services, 'job-2');
    const preview = await previewJob(services);
    await previewAndSave(services, { jobId: 'job-2' });

    await expect(saveDocument(services, preview)).rejects.toThrow(OutdatedPreviewError);
  });

  test('a full disk stores no document and keeps the number free', async () => {
    const services = createDocumentServices();
    const preview = await previewJob(services);
    services.fileSystem.setFreeByteCount(0);

    await expect(saveDocument(services, preview)).rejects.toMatchObject({
      translationKey: 'storage.errors.lowSpace',
    });

    expect(await readDocuments(services)).toEqual([]);
    expect(getProfile(services).nextInvoiceNo).toBe(1);
  });

  test('a stale settings form cannot lower a counter', async () => {
    const services = createDocumentServices();
    const staleInput = toDocumentSettingsInput(getProfile(services));
    await previewAndSave(services);

    await expect(saveDocumentSettings(services, staleInput)).rejects.toMatchObject({
      translationKey: 'documents.settings.errors.numberLowered',
    });
  });
});

describe('saving', () => {
  test('stores the previewed file without printing again', async () => {
    const services = createDocumentServices();

    const { filePath } = await previewAndSave(services);

    expect(services.printer.printJobs).toMatchObject([
      { html: await readStoredFile(services, filePath) },
    ]);
  });

  test('a preview that fails on a full disk names that cause', async () => {
    const services = createDocumentServices();
    services.fileSystem.setFreeByteCount(0);

    await expect(previewJob(services)).rejects.toMatchObject({
      translationKey: 'storage.errors.lowSpace',
    });
  });

  test('refuses a preview of content that has changed', async () => {
    const services = createDocumentServices();
    const preview = await previewJob(services);
    await changeJob(services, { taxRatePct: '8.25' });

    await expect(saveDocument(services, preview)).rejects.toThrow(OutdatedPreviewError);
  });

  test('keeps the previewed issue date when midnight passes before the save', async () => {
    const services = createDocumentServices();
    const preview = await previewJob(services);
    services.setCurrentTime('2027-01-11T12:00:00.000Z');

    expect((await saveDocument(services, preview)).issueDate).toBe('2027-01-10');
  });

  test('a draft with only a customer name can have an estimate', async () => {
    const job = buildJob({ status: 'draft', trade: '', serviceType: '', workDetails: '' });
    const services = createDocumentServices({ job, lineItems: [] });

    expect((await previewAndSave(services, { kind: 'estimate' })).number).toBe('EST-0001');
  });

  test('an invoice needs a line item', async () => {
    await expect(previewJob(createDocumentServices({ lineItems: [] }))).rejects.toMatchObject({
      translationKey: 'documents.requirements.lineItem.message',
    });
  });

  test('a report needs a customer name', async () => {
    const job = buildJob({ customerSnapshot: buildCustomerFields({ name: '' }) });

    await expect(
      previewJob(createDocumentServices({ job }), { kind: 'report' })
    ).rejects.toMatchObject({ translationKey: 'documents.requirements.customerName.message' });
  });
});

describe('revisions', () => {
  test('unchanged content adds nothing on a later day', async () => {
    const services = createDocumentServices({}, { paymentTermDays: 15 });
    await previewAndSave(services);
    services.setCurrentTime('2027-02-01T12:00:00.000Z');

    await previewAndSave(services);

    expect(await readDocuments(services)).toHaveLength(1);
  });

  test('a change to text that the invoice does not print adds nothing', async () => {
    const services = createDocumentServices();
    await previewAndSave(services);
    await changeJob(services, { notes: 'Gate code 4471', status: 'completed' });

    await previewAndSave(services);

    expect(await readDocuments(services)).toHaveLength(1);
  });

  test('changed content keeps the number and the dates', async () => {
    const services = createDocumentServices({}, { paymentTermDays: 15 });
    await previewAndSave(services);
    services.setCurrentTime('2027-02-01T12:00:00.000Z');
    await changeJob(services, { taxRatePct: '10' });

    await previewAndSave(services);

    const identity = { number: 'INV-0001', issueDate: '2027-01-10', dueDate: '2027-01-25' };
    expect(await readDocuments(services)).toMatchObject([
      { ...identity, total: '50.00' },
      { ...identity, total: '55.00' },
    ]);
    expect(getProfile(services).nextInvoiceNo).toBe(2);
  });

  test('a payment adds a revision', async () => {
    const services = createDocumentServices();
    await previewAndSave(services);
    await commitJobChange(services, 'job-1', () => ({ stores: { payments: [buildPayment()] } }));

    await previewAndSave(services);

    expect(await readDocuments(services)).toHaveLength(2);
  });

  test('the other language adds a revision', async () => {
    const services = createDocumentServices();
    await previewAndSave(services);

    await previewAndSave(services, { language: 'es' });

    expect(await readDocuments(services)).toMatchObject([{ language: 'en' }, { language: 'es' }]);
  });

  test('saving again replaces a revision whose file is missing', async () => {
    const services = createDocumentServices();
    const lostInvoice = await previewAndSave(services);
    await services.fileSystem.delete(services.repository.getFileUri(lostInvoice.filePath));

    const invoice = await previewAndSave(services);

    expect(await readStoredFile(services, invoice.filePath)).toContain('INV-0001');
  });

  test('issued-invoice-mutation: later edits and revisions leave a saved PDF unchanged', async () => {
    const services = createDocumentServices();
    const { filePath } = await previewAndSave(services);
    const savedText = await readStoredFile(services, filePath);
    await changeJob(services, {
      customerSnapshot: buildCustomerFields({ street: '902 Birch Road' }),
    });
    await services.repository.commit(() => ({
      profile: { ...getProfile(services), name: 'Montoya & Sons', logoPath: 'logo/new.png' },
    }));

    await previewAndSave(services);

    expect(await readStoredFile(services, filePath)).toBe(savedText);
    expect(savedText).toContain('18 Alder Court');
  });
});

describe('due date', () => {
  test.each([
    { kind: 'invoice', dueDate: undefined, expected: '2027-01-10' },
    { kind: 'estimate', dueDate: undefined, expected: '2027-02-09' },
    { kind: 'invoice', dueDate: '2027-03-01', expected: '2027-03-01' },
    { kind: 'invoice', dueDate: null, expected: null },
  ] as const)(
    'of an $kind with the option $dueDate is $expected',
    async ({ expected, ...options }) => {
      const services = createDocumentServices({}, { paymentTermDays: 0, estimateValidityDays: 30 });

      expect((await previewAndSave(services, options)).dueDate).toBe(expected);
    }
  );

  test('cannot precede the issue date', async () => {
    await expect(
      previewJob(createDocumentServices(), { dueDate: '2027-01-09' })
    ).rejects.toMatchObject({ translationKey: 'documents.errors.dueBeforeIssue' });
  });
});

describe('sharing', () => {
  test.each([
    ['en', 'Invoice INV-0007 Ana Ruiz.pdf'],
    ['es', 'Factura INV-0007 Ana Ruiz.pdf'],
  ] as const)('names a document in %s "%s"', async (language, name) => {
    const services = createDocumentServices({}, { nextInvoiceNo: 7 });
    const invoice = await previewAndSave(services, { language });

    await shareDocument(services, invoice, { attachesAudio: false });

    expect(services.shareSheet.fileShares).toMatchObject([[{ name, mimeType: 'application/pdf' }]]);
  });

  test('file-name-slash: a slash prints in the number and stays out of the file name', async () => {
    const job = buildJob({ customerSnapshot: buildCustomerFields({ name: 'Rivas A/C: Unit #2' }) });
    const services = createDocumentServices({ job }, { invoicePrefix: 'F/27/', nextInvoiceNo: 9 });
    const invoice = await previewAndSave(services);

    await shareDocument(services, invoice, { attachesAudio: false });

    expect(invoice.filePath).toMatch(/^job-data\/job-1\/documents\/[\w-]+\.pdf$/);
    expect(services.shareSheet.fileShares[0]).toMatchObject([
      {
        name: 'Invoice F-27-0009 Rivas A-C- Unit -2.pdf',
        text: expect.stringContaining('F/27/0009'),
      },
    ]);
  });

  test('names the file that is missing', async () => {
    const services = createDocumentServices();
    const report = await previewAndSave(services, { kind: 'report' });
    await services.fileSystem.delete(services.repository.getFileUri(report.filePath));

    await expect(shareDocument(services, report, { attachesAudio: false })).rejects.toMatchObject({
      translationParams: { fileName: 'Report Ana Ruiz.pdf' },
    });
  });
});
