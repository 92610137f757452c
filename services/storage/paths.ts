type JobFileKind = 'photos' | 'audio' | 'documents' | 'signatures';

export const JOB_DATA_DIRECTORY = 'job-data';

export function getJobDirectoryPath(jobId: string): string {
  return `${JOB_DATA_DIRECTORY}/${jobId}`;
}

export function getJobFileDirectoryPath(jobId: string, kind: JobFileKind): string {
  return `${getJobDirectoryPath(jobId)}/${kind}`;
}

export function getJobFilePath(jobId: string, kind: JobFileKind, fileName: string): string {
  return `${getJobFileDirectoryPath(jobId, kind)}/${fileName}`;
}

export function getLogoPath(fileName: string): string {
  return `logo/${fileName}`;
}

export const MONTH_DIRECTORY = 'jobs';

/** Jobs are grouped by the UTC month of `createdAt`. */
export function getMonthPath(createdAt: string): string {
  return `${MONTH_DIRECTORY}/${createdAt.slice(0, 7)}.json`;
}

export function getStorePath(storeName: string): string {
  return `${storeName}.json`;
}

export function getJobStorePath(jobId: string, storeName: string): string {
  return `${getJobDirectoryPath(jobId)}/${getStorePath(storeName)}`;
}

export function isStorePath(path: string): boolean {
  return path.endsWith('.json');
}

/** Returns the path of the previous version of a store. */
export function getBakPath(storePath: string): string {
  return `${storePath}.bak`;
}
