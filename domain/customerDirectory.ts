import { foldText } from './search';

import type { Customer } from '~/types/customer';
import type { Job } from '~/types/job';
import { compareText } from '~/utils/text';

const sortKeys = new WeakMap<Customer, string>();

// Folded keys compare much faster than Intl.Collator, which crosses into native code on Hermes.
function getSortKey(customer: Customer): string {
  const sortKey = sortKeys.get(customer) ?? foldText(customer.name);
  sortKeys.set(customer, sortKey);
  return sortKey;
}

/** Sorts by name, ignoring case and accents. */
export function sortCustomers(customers: Customer[]): Customer[] {
  return customers
    .map((customer) => ({ customer, key: getSortKey(customer) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ customer }) => customer);
}

export function countJobsByCustomerId(jobs: Job[]): Map<string, number> {
  const jobCounts = new Map<string, number>();
  for (const { customerId } of jobs) {
    if (customerId) jobCounts.set(customerId, (jobCounts.get(customerId) ?? 0) + 1);
  }
  return jobCounts;
}

/** Returns one line that tells customers with the same name apart. */
export function getCustomerSummary({ street, city, phone, email }: Customer): string {
  return [street, city].filter(Boolean).join(', ') || phone || email;
}
