// Each action calls the services, and updates the model only after they report success.
import { getJobInfo } from '~/domain/jobInfo';
import { createJob, duplicateJob } from '~/services/jobCreationService';
import { changeJobStatus, deleteJob, updateJobInfo, updateNotes } from '~/services/jobService';
import { deletePayment, recordPayment } from '~/services/paymentService';
import { addPhoto, deletePhoto } from '~/services/photoService';
import { addLineItem, deleteLineItem } from '~/services/pricingService';
import { saveSignature } from '~/services/signatureService';
import type { FakeServices } from '~/test/fakes/fakeServices';
import { buildCustomer, buildJob, buildLineItem, buildPayment } from '~/test/support/builders';
import { previewAndSave } from '~/test/support/documentServices';
import { createAddedFile } from '~/test/support/sampleBusiness';

export type ModelJob = {
  id: string;
  status: string;
  notes: string;
  prices: number[];
  payments: number[];
  photoCount: number;
  isSigned: boolean;
  numbers: { invoice?: string; estimate?: string };
};

export type Model = { jobs: ModelJob[]; issuedNumbers: string[] };

/** `value` is a random whole number that the action uses as its input. */
type Context = { services: FakeServices; model: Model; job: ModelJob; value: number };

type UserAction = { isAvailable?(job: ModelJob): boolean; run(context: Context): Promise<void> };

const EMPTY_JOB = {
  status: 'draft',
  notes: '',
  prices: [],
  payments: [],
  photoCount: 0,
  isSigned: false,
  numbers: {},
};

const isUnlocked = (job: ModelJob) => job.status !== 'completed';

export async function addJob({ services, model }: Pick<Context, 'services' | 'model'>) {
  const template = { ...buildJob(), name: 'Repair', lineItems: [] };
  const id = await createJob(services, { customer: buildCustomer(), template });
  model.jobs.push({ ...EMPTY_JOB, id });
}

function createDocumentAction(kind: 'invoice' | 'estimate'): UserAction {
  return {
    isAvailable: (job) => job.prices.length > 0,
    async run({ services, model, job }) {
      const { number } = await previewAndSave(services, { jobId: job.id, kind });
      if (job.numbers[kind]) return;
      job.numbers = { ...job.numbers, [kind]: number };
      model.issuedNumbers.push(number);
    },
  };
}

export const USER_ACTIONS: Record<string, UserAction> = {
  addJob: { run: addJob },
  duplicateJob: {
    async run({ services, model, job }) {
      const id = await duplicateJob(services, job.id);
      model.jobs.push({ ...EMPTY_JOB, id, notes: job.notes, prices: job.prices });
    },
  },
  deleteJob: {
    async run({ services, model, job }) {
      await deleteJob(services, job.id);
      model.jobs = model.jobs.filter((other) => other !== job);
    },
  },
  editInfo: {
    run: ({ services, job, value }) =>
      updateJobInfo(services, job.id, {
        ...getJobInfo(buildJob()),
        street: `${value} Alder Court`,
      }),
  },
  editNotes: {
    isAvailable: isUnlocked,
    async run({ services, job, value }) {
      await updateNotes(services, job.id, `Presión ${value} psi`);
      job.notes = `Presión ${value} psi`;
    },
  },
  changeStatus: {
    async run({ services, job }) {
      const transition = { draft: 'activate', active: 'complete', completed: 'reopen' }[job.status];
      await changeJobStatus(services, job.id, transition);
      job.status = transition === 'complete' ? 'completed' : 'active';
    },
  },
  addLineItem: {
    isAvailable: isUnlocked,
    async run({ services, job, value }) {
      await addLineItem(services, job.id, buildLineItem({ unitPrice: String(value) }));
      job.prices = [...job.prices, value];
    },
  },
  deleteLineItem: {
    isAvailable: (job) => isUnlocked(job) && job.prices.length > 1,
    async run({ services, job }) {
      const { lineItems } = await services.repository.readJobDetails(job.id);
      await deleteLineItem(services, job.id, lineItems[0].id);
      job.prices = job.prices.slice(1);
    },
  },
  recordPayment: {
    async run({ services, job, value }) {
      await recordPayment(services, job.id, buildPayment({ amount: String(value) }));
      job.payments = [...job.payments, value];
    },
  },
  deletePayment: {
    isAvailable: (job) => job.payments.length > 0,
    async run({ services, job }) {
      const { payments } = await services.repository.readJobDetails(job.id);
      await deletePayment(services, job.id, payments[0].id);
      job.payments = job.payments.slice(1);
    },
  },
  addPhoto: {
    async run({ services, job }) {
      const image = { uri: createAddedFile(services, 'photo.jpg').sourceUri, width: 4, height: 3 };
      await addPhoto(services, job.id, { image, thumbnail: image });
      job.photoCount += 1;
    },
  },
  deletePhoto: {
    isAvailable: (job) => job.photoCount > 0,
    async run({ services, job }) {
      const { photos } = await services.repository.readJobDetails(job.id);
      await deletePhoto(services, photos[0]);
      job.photoCount -= 1;
    },
  },
  sign: {
    async run({ services, job }) {
      await saveSignature(services, job.id, 'completion', {
        signerName: 'Ana Ruiz',
        pngBase64: 'AAAA',
      });
      job.isSigned = true;
    },
  },
  saveEstimate: createDocumentAction('estimate'),
  saveInvoice: createDocumentAction('invoice'),
};
