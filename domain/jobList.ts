import type { Job, JobStatus } from '~/types/job';
import { compareText } from '~/utils/text';

export type JobsByStatus = Record<JobStatus, Job[]>;

/** The calendar date or timestamp that a list shows for the job, and sorts it by. */
export function getJobListDate(job: Job): string {
  return job.completedAt ?? job.serviceDate ?? job.createdAt;
}

/** A service date is read as local noon, so that it sorts among that day's timestamps. */
function getSortTimestamp(job: Job): string {
  const date = getJobListDate(job);
  return date === job.serviceDate ? new Date(`${date}T12:00:00`).toISOString() : date;
}

/** Each group is ordered latest first. */
export function groupJobsByStatus(jobs: Job[]): JobsByStatus {
  const groups: JobsByStatus = { draft: [], active: [], completed: [] };
  for (const job of jobs) groups[job.status].push(job);
  for (const group of Object.values(groups))
    group.sort((a, b) => compareText(getSortTimestamp(b), getSortTimestamp(a)));
  return groups;
}

/** The segment to show when the user has not chosen one. */
export function getDefaultSegment(groups: JobsByStatus): JobStatus {
  return (
    (['active', 'draft', 'completed'] as const).find((status) => groups[status].length > 0) ??
    'draft'
  );
}
