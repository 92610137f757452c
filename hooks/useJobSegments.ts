import { useMemo, useState } from 'react';

import { getDefaultSegment, groupJobsByStatus, type JobsByStatus } from '~/domain/jobList';
import type { Job, JobStatus } from '~/types/job';

type JobSegments = {
  groups: JobsByStatus;
  segment: JobStatus;
  selectSegment(segment: JobStatus): void;
};

/** Groups the jobs by status, and keeps the selected segment on the work that the user just did. */
export function useJobSegments(jobs: Job[]): JobSegments {
  const groups = useMemo(() => groupJobsByStatus(jobs), [jobs]);
  const [segment, selectSegment] = useState(() => getDefaultSegment(groups));
  const [previousJobs, setPreviousJobs] = useState(jobs);

  if (jobs !== previousJobs) {
    setPreviousJobs(jobs);
    const [newestJob] = jobs;
    if (newestJob && jobs.length > previousJobs.length) selectSegment(newestJob.status);
    else if (groups[segment].length === 0) selectSegment(getDefaultSegment(groups));
  }

  return { groups, segment, selectSegment };
}
