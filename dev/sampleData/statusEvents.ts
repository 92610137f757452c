import { type Job, jobStatusSchema } from '~/types/job';
import type { StatusEvent } from '~/types/statusEvent';

/** Returns the history that leads from a new draft to the job's status. */
export function createStatusEvents(job: Job, createId: () => string): StatusEvent[] {
  const statuses = jobStatusSchema.options;
  return statuses.slice(0, statuses.indexOf(job.status) + 1).map((status, index) => ({
    id: createId(),
    jobId: job.id,
    from: statuses[index - 1] ?? null,
    to: status,
    at: (status === 'completed' && job.completedAt) || job.createdAt,
  }));
}
