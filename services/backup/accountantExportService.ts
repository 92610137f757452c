import { type TaskOptions, trackProgress } from './progress';
import { readNamedJob, readSnapshot } from './readSnapshot';
import { writeZipFile } from './zipWriter';

import { createAccountantCsvFiles } from '~/domain/accountantTables';
import { type DateRange, hasInvoiceInRange, mayHavePaymentsInRange } from '~/domain/dateRange';
import { createSafeFileName } from '~/domain/fileName';
import { findLatestDocument } from '~/domain/jobSummary';
import type { AppServices } from '~/services/appServices';
import { assertFreeSpace } from '~/services/storage/freeSpace';
import type { CommitContext } from '~/services/storage/repository';
import { createTemporaryUri } from '~/services/temporaryFiles';
import type { JobDetails } from '~/types/jobDetails';
import type { Localizer } from '~/utils/localizer';
import { UserError } from '~/utils/userError';

type ExportServices = Pick<AppServices, 'repository' | 'fileSystem' | 'createId'>;
type InvoicePdf = { name: string; uri: string; byteCount: number };

export type AccountantExport = {
  uri: string;
  /** Invoices whose job now has another total; their rows carry a note. */
  changedInvoiceCount: number;
};

/** Oldest job first. Reads only the jobs that have an invoice or a payment near `range`. */
async function readJobsInRange(
  context: CommitContext,
  range: DateRange,
  options: TaskOptions
): Promise<JobDetails[]> {
  const jobs = context.records.jobs
    .filter((job) => hasInvoiceInRange(job, range) || mayHavePaymentsInRange(job, range))
    .reverse();
  const advanceProgress = trackProgress('exporting', jobs.length, options);
  const details: JobDetails[] = [];
  for (const job of jobs) {
    details.push(await readNamedJob(context, job));
    await advanceProgress(1);
  }
  return details;
}

/** Returns the latest PDF of each invoice, by job id. A PDF that is lost is left out. */
async function findInvoicePdfs(
  { repository, fileSystem }: ExportServices,
  jobs: JobDetails[],
  directoryName: string
): Promise<Map<string, InvoicePdf>> {
  const pdfsByJobId = new Map<string, InvoicePdf>();
  const countsByName = new Map<string, number>();
  for (const { job, documents } of jobs) {
    const invoice = findLatestDocument(documents, 'invoice');
    const uri = invoice && repository.getFileUri(invoice.filePath);
    const byteCount = uri ? await fileSystem.getFileSize(uri) : null;
    if (!uri || byteCount === null) continue;
    const fileName = createSafeFileName(`${invoice.number} ${job.customerSnapshot.name}`, 'pdf');
    // Different numbers can reduce to one safe name, and computers ignore case when unzipping.
    const count = (countsByName.get(fileName.toLowerCase()) ?? 0) + 1;
    countsByName.set(fileName.toLowerCase(), count);
    const uniqueName = count === 1 ? fileName : fileName.replace(/\.pdf$/, ` (${count}).pdf`);
    pdfsByJobId.set(job.id, { name: `${directoryName}/${uniqueName}`, uri, byteCount });
  }
  return pdfsByJobId;
}

/** Writes a zip of four CSV files and the invoice PDFs to the cache. */
export function createAccountantExport(
  services: ExportServices,
  { range, localizer }: { range: DateRange; localizer: Localizer },
  options: TaskOptions = {}
): Promise<AccountantExport> {
  const { repository, fileSystem } = services;
  const { t } = localizer;
  return readSnapshot(repository, async (context) => {
    const jobs = await readJobsInRange(context, range, options);
    const invoicedJobs = jobs.filter(({ job }) => hasInvoiceInRange(job, range));
    const pdfsByJobId = await findInvoicePdfs(services, invoicedJobs, t('backup.fileNames.pdfs'));
    const { files, recordCount, changedInvoiceCount } = createAccountantCsvFiles(
      { jobs, range, getPdfName: (jobId) => pdfsByJobId.get(jobId)?.name },
      localizer
    );
    if (recordCount === 0) {
      throw new UserError(
        `No invoice or payment from ${range.startDate} to ${range.endDate}`,
        'backup.export.empty'
      );
    }

    const pdfs = [...pdfsByJobId.values()];
    const byteCount =
      pdfs.reduce((sum, pdf) => sum + pdf.byteCount, 0) +
      files.reduce((sum, file) => sum + file.text.length, 0);
    await assertFreeSpace(fileSystem, byteCount);
    const fileName = createSafeFileName(t('backup.fileNames.export', range), 'zip');
    const uri = createTemporaryUri(services, fileName);
    await writeZipFile(
      fileSystem,
      uri,
      trackProgress('packing', byteCount, options),
      async (zip) => {
        for (const { name, text } of files) await zip.addText(name, text);
        for (const pdf of pdfs) await zip.addFile(pdf.name, pdf.uri);
      }
    );
    return { uri, changedInvoiceCount };
  });
}
