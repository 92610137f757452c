type JobFileKind = 'photos' | 'audio' | 'documents' | 'signatures';

export const JOB_DATA_DIRECTORY = 'job-data';

export function getJobDirectoryPath(jobId: string): string {
  return `${JOB_DATA_DIRECTORY}/${jobId}`;
}

export function getJobFilePath(jobId: string, kind: JobFileKind, fileName: string): string {
  return `${getJobDirectoryPath(jobId)}/${kind}/${fileName}`;
}

export function getLogoPath(fileName: string): string {
  return `logo/${fileName}`;
}
