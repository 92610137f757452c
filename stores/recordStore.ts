import { createStore, type StoreApi } from 'zustand';

import type { JobDetails } from '~/types/jobDetails';
import { EMPTY_RECORDS, type Records } from '~/types/records';

/** A mirror of the repository. */
export type RecordState = {
  records: Records;
  /** The jobs opened since launch. A deleted job stays, for the screen that is animating out. */
  jobDetailsById: Record<string, JobDetails>;
};

export function createRecordStore(): StoreApi<RecordState> {
  return createStore<RecordState>(() => ({ records: EMPTY_RECORDS, jobDetailsById: {} }));
}
