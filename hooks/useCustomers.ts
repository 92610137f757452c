import { useMemo } from 'react';

import { useRecords } from './useRecords';
import { type SearchMatches, useSearch } from './useSearch';

import { sortCustomers } from '~/domain/customerDirectory';
import { selectSuggestions } from '~/domain/customerMatching';
import { getCustomerSearchFields } from '~/domain/searchFields';
import { createSearchIndex } from '~/domain/searchIndex';
import type { Customer } from '~/types/customer';

const MIN_SUGGESTION_NAME_LENGTH = 2;

const customerSearchIndex = createSearchIndex<Customer>(getCustomerSearchFields);
const nameSearchIndex = createSearchIndex<Customer>(({ name }) => [name]);

export function useCustomer(customerId: string | undefined): Customer | undefined {
  return useRecords(({ customers }) => customers.find(({ id }) => id === customerId));
}

/** Searches every field. The matches are sorted by name. */
export function useCustomerSearch(query: string): SearchMatches<Customer> {
  const customers = useRecords((records) => records.customers);
  const sortedCustomers = useMemo(() => sortCustomers(customers), [customers]);
  return useSearch(customerSearchIndex, sortedCustomers, query);
}

/** Returns the most recently saved customers whose name matches `name`. */
export function useCustomerSuggestions(name: string): Customer[] {
  const customers = useRecords((records) => records.customers);
  const query = name.trim().length >= MIN_SUGGESTION_NAME_LENGTH ? name : '';
  const { matches, matchedQuery } = useSearch(nameSearchIndex, customers, query);
  return query && matchedQuery ? selectSuggestions(matches, matchedQuery) : [];
}
