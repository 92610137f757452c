import { buildJobDetails, buildLineItem, buildProfile } from './builders';

import type { DocumentOptions } from '~/domain/documentContent';
import { previewDocument, saveDocument } from '~/services/documentService';
import { createFakeServices, type FakeServices } from '~/test/fakes/fakeServices';
import type { BusinessProfile } from '~/types/businessProfile';
import type { JobDetails } from '~/types/jobDetails';

/** Services that hold a profile and the job `job-1`, with one line item unless `details` differ. */
export function createDocumentServices(
  details: Partial<JobDetails> = {},
  profile: Partial<BusinessProfile> = {}
) {
  return createFakeServices({
    seed: {
      profile: buildProfile(profile),
      jobDetails: [buildJobDetails({ lineItems: [buildLineItem()], ...details })],
    },
  });
}

type JobDocumentOptions = Partial<DocumentOptions> & { jobId?: string };

/** Defaults to the English invoice of `job-1`. */
export function previewJob(
  services: FakeServices,
  { jobId = 'job-1', ...options }: JobDocumentOptions = {}
) {
  return previewDocument(services, jobId, { kind: 'invoice', language: 'en', ...options });
}

export async function previewAndSave(services: FakeServices, options?: JobDocumentOptions) {
  return saveDocument(services, await previewJob(services, options));
}

/** The fake printer writes the HTML itself as the PDF. */
export async function printHtml(services: FakeServices, options?: JobDocumentOptions) {
  const { pdfUri } = await previewJob(services, options);
  return services.fileSystem.readText(pdfUri);
}

/** Returns the body's text, with one space in place of each run of tags and whitespace. */
export async function printText(services: FakeServices, options?: JobDocumentOptions) {
  const html = await printHtml(services, options);
  return html
    .slice(html.indexOf('<body>'))
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)));
}
