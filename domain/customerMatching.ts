import { getPhoneDigits, isValidPhone } from './contactValidation';
import { foldText } from './search';

import type { Customer, CustomerFields } from '~/types/customer';
import type { Job } from '~/types/job';

const MAX_SUGGESTION_COUNT = 3;

function normalizeName(name: string): string {
  return foldText(name).replace(/\s+/g, ' ').trim();
}

function hasSameName(a: CustomerFields, b: CustomerFields): boolean {
  return normalizeName(a.name) === normalizeName(b.name);
}

/** A number with a country or area code equals the same number without it. */
function hasSamePhone(a: CustomerFields, b: CustomerFields): boolean {
  const [digitsA, digitsB] = [getPhoneDigits(a.phone), getPhoneDigits(b.phone)];
  const hasSameEnding = digitsA.endsWith(digitsB) || digitsB.endsWith(digitsA);
  return hasSameEnding && isValidPhone(digitsA) && isValidPhone(digitsB);
}

function hasSameEmail(a: CustomerFields, b: CustomerFields): boolean {
  const email = a.email.trim().toLowerCase();
  return email !== '' && email === b.email.trim().toLowerCase();
}

function hasSameContact(a: CustomerFields, b: CustomerFields): boolean {
  return hasSamePhone(a, b) || hasSameEmail(a, b);
}

/** Finds the customer with the same name and the same phone or email as `fields`. */
export function findMatchingCustomer(
  customers: Customer[],
  fields: CustomerFields
): Customer | undefined {
  return customers.find(
    (customer) => hasSameContact(customer, fields) && hasSameName(customer, fields)
  );
}

/** Returns the last customers in whose name every typed word starts a word: "ana" is not "Diana". */
export function selectSuggestions(customers: Customer[], typedName: string): Customer[] {
  const splitWords = (name: string): string[] => foldText(name).split(/[\s,(-]+/);
  const typedWords = splitWords(typedName);
  const suggestions: Customer[] = [];
  for (const customer of [...customers].reverse()) {
    const words = splitWords(customer.name);
    if (typedWords.every((typedWord) => words.some((word) => word.startsWith(typedWord)))) {
      suggestions.push(customer);
      if (suggestions.length === MAX_SUGGESTION_COUNT) break;
    }
  }
  return suggestions;
}

/** A link survives a corrected name or a new phone, but not the replacement of both. */
export function findLinkedCustomer(customers: Customer[], job: Job): Customer | undefined {
  return customers.find(
    (customer) =>
      customer.id === job.customerId &&
      (hasSameName(customer, job.customerSnapshot) ||
        hasSameContact(customer, job.customerSnapshot))
  );
}

/**
 * Links `job` to a saved customer, or appends a new one with `newRecord`'s id and timestamp.
 * `customers` keeps its identity when nothing is appended.
 */
export function resolveCustomer(
  customers: Customer[],
  job: Job,
  newRecord: Pick<Customer, 'id' | 'createdAt'>
): { customerId: string; customers: Customer[] } {
  const savedCustomer =
    findLinkedCustomer(customers, job) ?? findMatchingCustomer(customers, job.customerSnapshot);
  if (savedCustomer) return { customerId: savedCustomer.id, customers };
  return {
    customerId: newRecord.id,
    customers: [...customers, { ...job.customerSnapshot, ...newRecord }],
  };
}
