import type { Job, JobStatus } from '~/types/job';

export type JobsByStatus = Record<JobStatus, Job[]>;

/** The calendar date or timestamp that a list shows for the job, and sorts it by. */
export function getJobListDate(job: Job): string {
  return job.completedAt ?? job.serviceDate ?? job.createdAt;
}

// An unchanged job keeps its identity, so each date is parsed once.
const sortTimeCache = new WeakMap<Job, number>();

/** A calendar date is read as local noon, so that it sorts among that day's timestamps. */
function getSortTime(job: Job): number {
  let time = sortTimeCache.get(job);
  if (time === undefined) {
    const date = getJobListDate(job);
    time = Date.parse(date === job.serviceDate ? `${date}T12:00:00` : date);
    sortTimeCache.set(job, time);
  }
  return time;
}

/** Each group is ordered latest first. */
export function groupJobsByStatus(jobs: Job[]): JobsByStatus {
  const groups: JobsByStatus = { draft: [], active: [], completed: [] };
  for (const job of jobs) groups[job.status].push(job);
  for (const group of Object.values(groups)) group.sort((a, b) => getSortTime(b) - getSortTime(a));
  return groups;
}

/** The segment to show when the user has not chosen one. */
export function getDefaultSegment(groups: JobsByStatus): JobStatus {
  return (
    (['active', 'draft', 'completed'] as const).find((status) => groups[status].length > 0) ??
    'draft'
  );
}
