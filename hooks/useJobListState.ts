import { useMemo, useState } from 'react';

import { getDefaultSegment, groupJobsByStatus, type JobsByStatus } from '~/domain/jobList';
import type { Job, JobStatus } from '~/types/job';

type JobListState = {
  groups: JobsByStatus;
  segment: JobStatus;
  query: string;
  selectSegment(segment: JobStatus): void;
  setQuery(query: string): void;
};

/** Groups the jobs by status, and keeps a job that was just created or activated in view. */
export function useJobListState(jobs: Job[]): JobListState {
  const groups = useMemo(() => groupJobsByStatus(jobs), [jobs]);
  const [segment, selectSegment] = useState(() => getDefaultSegment(groups));
  const [query, setQuery] = useState('');
  const [previous, setPrevious] = useState({ jobs, groups });

  if (jobs !== previous.jobs) {
    setPrevious({ jobs, groups });
    const [newestJob] = jobs;
    const hasSameJobCount = jobs.length === previous.jobs.length;
    if (newestJob && jobs.length > previous.jobs.length) {
      selectSegment(newestJob.status);
      setQuery('');
    } else if (hasSameJobCount && groups.draft.length < previous.groups.draft.length) {
      selectSegment(groups.active.length > previous.groups.active.length ? 'active' : 'completed');
    } else if (groups[segment].length === 0) {
      selectSegment(getDefaultSegment(groups));
    }
  }

  return { groups, segment, query, selectSegment, setQuery };
}
