import type { Job, JobStatus } from '~/types/job';

export type JobsByStatus = Record<JobStatus, Job[]>;

/** The calendar date or timestamp that a list shows for the job, and sorts it by. */
export function getJobListDate(job: Job): string {
  return job.completedAt ?? job.serviceDate ?? job.createdAt;
}

function compareLatestFirst(a: Job, b: Job): number {
  const dateA = getJobListDate(a);
  const dateB = getJobListDate(b);
  return Number(dateA < dateB) - Number(dateA > dateB);
}

export function groupJobsByStatus(jobs: Job[]): JobsByStatus {
  const groups: JobsByStatus = { draft: [], active: [], completed: [] };
  for (const job of jobs) groups[job.status].push(job);
  for (const group of Object.values(groups)) group.sort(compareLatestFirst);
  return groups;
}

/** The segment to show when the user has not chosen one. */
export function getDefaultSegment(groups: JobsByStatus): JobStatus {
  return (
    (['active', 'draft', 'completed'] as const).find((status) => groups[status].length > 0) ??
    'draft'
  );
}
