import { commitJobChange, type JobChange } from '~/services/jobCommit';
import { deleteSignature, saveSignature } from '~/services/signatureService';
import type { FakeServices } from '~/test/fakes/fakeServices';
import { buildCustomerFields, buildLineItem, buildPayment } from '~/test/support/builders';
import { createDocumentServices, printHtml, printText } from '~/test/support/documentServices';

const INPUT = { signerName: 'Luis Ruiz', pngBase64: btoa('ink') };

async function createSignedServices() {
  const services = createDocumentServices();
  await saveSignature(services, 'job-1', 'estimate', INPUT);
  return services;
}

async function printEstimateAfter(change: JobChange) {
  const services = await createSignedServices();
  await commitJobChange(services, 'job-1', () => change);
  return printText(services, { kind: 'estimate' });
}

function listSignatureFiles({ fileSystem, repository }: FakeServices) {
  return fileSystem.listFiles(repository.getFileUri('job-data/job-1/signatures'));
}

test('prints the name and date of the signature', async () => {
  expect(await printText(await createSignedServices(), { kind: 'estimate' })).toContain(
    'Estimate approved by Luis Ruiz · January 10, 2027'
  );
});

test('embeds the drawing', async () => {
  expect(await printHtml(await createSignedServices(), { kind: 'estimate' })).toContain(
    'src="data:image/png;base64,aW5r"'
  );
});

test.each([
  { signatureKind: 'estimate', kind: 'invoice', isPrinted: false },
  { signatureKind: 'completion', kind: 'estimate', isPrinted: false },
  { signatureKind: 'completion', kind: 'invoice', isPrinted: true },
  { signatureKind: 'completion', kind: 'report', isPrinted: true },
] as const)(
  'the $signatureKind signature is printed on the $kind: $isPrinted',
  async ({ signatureKind, kind, isPrinted }) => {
    const services = createDocumentServices();
    await saveSignature(services, 'job-1', signatureKind, INPUT);

    expect((await printText(services, { kind })).includes('Luis Ruiz')).toBe(isPrinted);
  }
);

test.each<[string, JobChange]>([
  ['customer name', { job: { customerSnapshot: buildCustomerFields({ name: 'Tom Lee' }) } }],
  ['service address', { job: { customerSnapshot: buildCustomerFields({ city: 'Austin' }) } }],
  ['work details', { job: { workDetails: 'Replace the tank.' } }],
  ['unit price', { stores: { lineItems: [buildLineItem({ unitPrice: '50.01' })] } }],
  ['taxable switch', { stores: { lineItems: [buildLineItem({ isTaxable: false })] } }],
  ['discount', { job: { discountType: 'fixed', discountValue: '5' } }],
  ['tax rate', { job: { taxRatePct: '8.25' } }],
  ['deposit', { job: { depositAmount: '20' } }],
])('a changed %s removes the signature from new PDFs', async (_, change) => {
  expect(await printEstimateAfter(change)).not.toContain('Luis Ruiz');
});

test.each<[string, JobChange]>([
  ['a payment', { stores: { payments: [buildPayment()] } }],
  ['a note', { job: { notes: 'Gate code 4471' } }],
  ['a new phone', { job: { customerSnapshot: buildCustomerFields({ phone: '210 555 0199' }) } }],
  ['a price without its zeros', { stores: { lineItems: [buildLineItem({ unitPrice: '50' })] } }],
  ['a discount of zero', { job: { discountType: 'percent', discountValue: '0' } }],
])('%s keeps the signature', async (_, change) => {
  expect(await printEstimateAfter(change)).toContain('Luis Ruiz');
});

test('signing again replaces the record and its file', async () => {
  const services = await createSignedServices();

  await saveSignature(services, 'job-1', 'estimate', { ...INPUT, signerName: 'Ana Ruiz' });

  const { signatures } = await services.repository.readJobDetails('job-1');
  expect(signatures).toMatchObject([{ signerName: 'Ana Ruiz' }]);
  expect(listSignatureFiles(services)).toEqual([`${signatures[0].id}.png`]);
});

test('deleting a signature removes the record and its file', async () => {
  const services = await createSignedServices();

  await deleteSignature(services, 'job-1', 'estimate');

  expect((await services.repository.readJobDetails('job-1')).signatures).toEqual([]);
  expect(listSignatureFiles(services)).toEqual([]);
});

test('refuses an empty drawing', async () => {
  await expect(
    saveSignature(createDocumentServices(), 'job-1', 'estimate', { ...INPUT, pngBase64: '' })
  ).rejects.toMatchObject({ translationKey: 'signature.errors.empty' });
});

test('the stored hash keeps its format, which signatures on phones depend on', async () => {
  const { repository } = await createSignedServices();

  expect((await repository.readJobDetails('job-1')).signatures).toMatchObject([
    { signedContentHash: 'fdfc1b6ffe1a7ab22c35b5d4b286c33d8e9c0671c304337d3e872a0c451a6f1a' },
  ]);
});
