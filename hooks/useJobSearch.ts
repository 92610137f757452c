import { type SearchMatches, useSearch } from './useSearch';

import { getJobSearchFields } from '~/domain/searchFields';
import { createSearchIndex } from '~/domain/searchIndex';
import type { Job } from '~/types/job';

const jobSearchIndex = createSearchIndex(getJobSearchFields);

/** `jobs` must keep its identity between renders, or every render searches again. */
export function useJobSearch(jobs: Job[], query: string): SearchMatches<Job> {
  return useSearch(jobSearchIndex, jobs, query);
}
