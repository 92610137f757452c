import type { AppServices, RecordServices } from './appServices';

import { findMatchingCustomer } from '~/domain/customerMatching';
import { savedCustomerSchema } from '~/domain/customerSchemas';
import { parseInput } from '~/domain/fieldSchemas';
import type { Customer, CustomerFields } from '~/types/customer';
import { UserError } from '~/utils/userError';

type RepositoryServices = Pick<AppServices, 'repository'>;

function assertNoDuplicate(customers: Customer[], fields: CustomerFields): void {
  const duplicate = findMatchingCustomer(customers, fields);
  if (duplicate) {
    throw new UserError(
      `Customer ${duplicate.id} has the same name and the same phone or email`,
      'customers.errors.duplicate',
      { name: duplicate.name }
    );
  }
}

export async function createCustomer(
  services: RecordServices,
  input: CustomerFields
): Promise<Customer> {
  const customer = {
    ...parseInput(savedCustomerSchema, input),
    id: services.createId(),
    createdAt: services.getCurrentTime().toISOString(),
  };
  await services.repository.commit(({ records: { customers } }) => {
    assertNoDuplicate(customers, customer);
    return { customers: [...customers, customer] };
  });
  return customer;
}

/** Jobs keep their own snapshot of the customer, so none of them changes. */
export async function updateCustomer(
  { repository }: RepositoryServices,
  customerId: string,
  input: CustomerFields
): Promise<void> {
  const fields = parseInput(savedCustomerSchema, input);
  await repository.commit(({ records: { customers } }) => {
    if (!customers.some(({ id }) => id === customerId)) {
      throw new UserError(`No customer has id ${customerId}`, 'customers.errors.notFound');
    }
    assertNoDuplicate(
      customers.filter(({ id }) => id !== customerId),
      fields
    );
    return {
      customers: customers.map((customer) =>
        customer.id === customerId ? { ...customer, ...fields } : customer
      ),
    };
  });
}

export async function deleteCustomer(
  { repository }: RepositoryServices,
  customerId: string
): Promise<void> {
  await repository.commit(({ records: { customers, jobs } }) => {
    const jobCount = jobs.filter((job) => job.customerId === customerId).length;
    if (jobCount > 0) {
      throw new UserError(
        `Customer ${customerId} is linked to ${jobCount} jobs`,
        'customers.delete.blockedMessage',
        { count: jobCount }
      );
    }
    return { customers: customers.filter(({ id }) => id !== customerId) };
  });
}
