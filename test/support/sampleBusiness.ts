import {
  buildCustomer,
  buildJob,
  buildJobDetails,
  buildLineItem,
  buildPayment,
  buildProfile,
} from './builders';

import { commitJobChange } from '~/services/jobCommit';
import type { Change } from '~/services/storage/repository';
import type { FakeServices } from '~/test/fakes/fakeServices';
import type { GeneratedDocument } from '~/types/generatedDocument';

const TIMESTAMP = '2027-01-08T16:00:00.000Z';

/** Writes a source file to the cache, and returns it as an entry of `addedFiles`. */
export function createAddedFile(
  { fileSystem }: Pick<FakeServices, 'fileSystem'>,
  path: string,
  content: string | Uint8Array = `content of ${path}`
): NonNullable<Change['addedFiles']>[number] {
  const sourceUri = `${fileSystem.cacheDirectoryUri}${path}`;
  fileSystem.writeBytes(sourceUri, content);
  return { sourceUri, path };
}

export function buildInvoice(overrides: Partial<GeneratedDocument> = {}): GeneratedDocument {
  const { id = 'invoice-1', jobId = 'job-1' } = overrides;
  return {
    id,
    jobId,
    kind: 'invoice',
    number: 'INV-0001',
    filePath: `job-data/${jobId}/documents/${id}.pdf`,
    createdAt: TIMESTAMP,
    language: 'en',
    issueDate: '2027-01-08',
    dueDate: null,
    total: '50.00',
    documentContentHash: 'hash',
    ...overrides,
  };
}

export async function addPhoto(
  services: FakeServices,
  jobId: string,
  id: string,
  content?: Uint8Array
): Promise<void> {
  const filePath = `job-data/${jobId}/photos/${id}.jpg`;
  const thumbnailPath = `job-data/${jobId}/photos/${id}-thumbnail.jpg`;
  const fields = { width: 4, height: 3, includeInReport: true, caption: '', takenAt: TIMESTAMP };
  await commitJobChange(services, jobId, ({ photos }) => ({
    stores: {
      photos: [...photos, { id, jobId, filePath, thumbnailPath, stage: 'none', ...fields }],
    },
    addedFiles: [
      createAddedFile(services, filePath, content),
      createAddedFile(services, thumbnailPath),
    ],
  }));
}

/** Stores two jobs in different months; `job-1` has a record and a file of every kind. */
export async function seedSampleBusiness(services: FakeServices): Promise<void> {
  const jobId = 'job-1';
  const invoice = buildInvoice();
  const audioPath = 'job-data/job-1/audio/clip-1.m4a';
  const signaturePath = 'job-data/job-1/signatures/signature-1.png';
  const item = {
    kind: 'part',
    description: 'Válvula ¾″',
    unitPrice: '12.50',
    isTaxable: true,
  } as const;

  await services.repository.commit(() => ({
    profile: buildProfile({ logoPath: 'logo/logo.png', nextInvoiceNo: 2 }),
    customers: [buildCustomer({ name: 'Íñigo Peña' })],
    templates: [
      {
        id: 'template-1',
        name: 'Leak',
        trade: 'plumbing',
        serviceType: 'Leak',
        workDetails: '',
        notes: '',
        lineItems: [{ ...item, quantity: '1' }],
      },
    ],
    priceHistory: [{ ...item, currency: 'USD' }],
    personalDictionary: ['cespol'],
    jobDetails: buildJobDetails({
      job: buildJob({ customerId: 'customer-1' }),
      lineItems: [buildLineItem()],
      payments: [buildPayment({ amount: '20.00' })],
      documents: [invoice],
      statusEvents: [{ id: 'event-1', jobId, from: 'draft', to: 'active', at: TIMESTAMP }],
      audioClips: [
        { id: 'clip-1', jobId, filePath: audioPath, durationSec: 10, recordedAt: TIMESTAMP },
      ],
      writingDrafts: [
        {
          id: 'draft-1',
          jobId,
          kind: 'report',
          language: 'es',
          body: 'Se cambió la resistencia.',
          createdAt: TIMESTAMP,
        },
      ],
      signatures: [
        {
          id: 'signature-1',
          jobId,
          kind: 'completion',
          signerName: 'Ana Ruiz',
          filePath: signaturePath,
          signedAt: TIMESTAMP,
          signedContentHash: 'hash',
        },
      ],
    }),
    addedFiles: ['logo/logo.png', invoice.filePath, audioPath, signaturePath].map((path) =>
      createAddedFile(services, path)
    ),
  }));
  await addPhoto(services, jobId, 'photo-1');
  await services.repository.commit(() => ({
    jobDetails: buildJobDetails({
      job: buildJob({ id: 'job-2', createdAt: '2026-12-20T10:00:00.000Z' }),
    }),
  }));
}
