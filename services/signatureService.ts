import type { AppServices } from './appServices';
import { commitJobChange, type JobChange } from './jobCommit';
import { throwWriteError } from './storage/freeSpace';
import { getJobFilePath } from './storage/paths';
import { createTemporaryUri, deleteCacheFiles } from './temporaryFiles';

import { parseInput } from '~/domain/fieldSchemas';
import { hashSignedContent, signatureInputSchema, type SignatureInput } from '~/domain/signatures';
import type { Signature, SignatureKind } from '~/types/signature';

type SignatureServices = Pick<
  AppServices,
  'repository' | 'fileSystem' | 'createId' | 'getCurrentTime'
>;

/** A job has at most one signature of each kind. */
function replaceSignature(
  signatures: Signature[],
  kind: SignatureKind,
  replacement: Signature | null
): JobChange {
  const otherSignatures = signatures.filter((signature) => signature.kind !== kind);
  const replacedSignatures = signatures.filter((signature) => signature.kind === kind);
  return {
    stores: { signatures: replacement ? [...otherSignatures, replacement] : otherSignatures },
    deletedPaths: replacedSignatures.map((signature) => signature.filePath),
  };
}

export async function saveSignature(
  services: SignatureServices,
  jobId: string,
  kind: SignatureKind,
  input: SignatureInput
): Promise<void> {
  const { signerName, pngBase64 } = parseInput(signatureInputSchema, input);
  const id = services.createId();
  const filePath = getJobFilePath(jobId, 'signatures', `${id}.png`);
  const sourceUri = createTemporaryUri(services, 'signature.png');
  try {
    await services.fileSystem.writeBase64(sourceUri, pngBase64);
    await commitJobChange(services, jobId, (details) => ({
      ...replaceSignature(details.signatures, kind, {
        id,
        jobId,
        kind,
        signerName,
        filePath,
        signedAt: services.getCurrentTime().toISOString(),
        signedContentHash: hashSignedContent(details),
      }),
      addedFiles: [{ sourceUri, path: filePath }],
    }));
  } catch (error) {
    await throwWriteError(services.fileSystem, error, sourceUri);
  }
  await deleteCacheFiles(services.fileSystem, [sourceUri]);
}

export async function deleteSignature(
  services: SignatureServices,
  jobId: string,
  kind: SignatureKind
): Promise<void> {
  await commitJobChange(services, jobId, ({ signatures }) =>
    replaceSignature(signatures, kind, null)
  );
}
