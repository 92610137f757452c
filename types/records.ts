import type { BusinessProfile } from './businessProfile';
import type { Customer } from './customer';
import type { Job } from './job';
import type { PriceEntry } from './priceEntry';
import type { Template } from './template';

/** Everything that is loaded at startup. An unchanged record keeps its identity across commits. */
export type Records = {
  /** Null until onboarding is complete. */
  profile: BusinessProfile | null;
  customers: Customer[];
  templates: Template[];
  priceHistory: PriceEntry[];
  personalDictionary: string[];
  /** Newest `createdAt` first. */
  jobs: Job[];
};

export const EMPTY_RECORDS: Records = {
  profile: null,
  customers: [],
  templates: [],
  priceHistory: [],
  personalDictionary: [],
  jobs: [],
};
