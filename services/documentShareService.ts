import { getAudioFiles } from './audioService';
import { shareStoredFiles, type ShareServices, type StoredFile } from './shareService';

import { getDocumentTitle } from '~/domain/documentNumber';
import { createSafeFileName } from '~/domain/fileName';
import { createTranslate } from '~/locales';
import type { GeneratedDocument } from '~/types/generatedDocument';

/** The files are named in the document's language, for its recipient. */
export async function shareDocument(
  services: ShareServices,
  document: GeneratedDocument,
  { attachesAudio }: { attachesAudio: boolean }
): Promise<void> {
  const details = await services.repository.readJobDetails(document.jobId);
  const t = createTranslate(document.language);
  const baseName = `${getDocumentTitle(t, document)} ${details.job.customerSnapshot.name}`;
  const pdfFile: StoredFile = {
    path: document.filePath,
    fileName: createSafeFileName(baseName, 'pdf'),
    mimeType: 'application/pdf',
  };
  await shareStoredFiles(services, [pdfFile, ...(attachesAudio ? getAudioFiles(details, t) : [])]);
}
