import { createCustomer, deleteCustomer, updateCustomer } from '~/services/customerService';
import { createInMemoryRepository } from '~/test/fakes/inMemoryRepository';
import {
  buildCustomer,
  buildCustomerFields,
  buildJob,
  buildJobDetails,
} from '~/test/support/builders';
import { EMPTY_CUSTOMER_FIELDS } from '~/types/customer';

const linkedJobDetails = buildJobDetails({ job: buildJob({ customerId: 'customer-1' }) });

function createServices(seed = {}) {
  return {
    repository: createInMemoryRepository(seed),
    createId: () => 'customer-new',
    getCurrentTime: () => new Date('2027-01-10T12:00:00.000Z'),
  };
}

test('saves a customer that has only a name, trimmed', async () => {
  const services = createServices();

  await createCustomer(services, { ...EMPTY_CUSTOMER_FIELDS, name: ' Tom Lee ' });

  expect(services.repository.getRecords().customers).toEqual([
    {
      ...EMPTY_CUSTOMER_FIELDS,
      name: 'Tom Lee',
      id: 'customer-new',
      createdAt: '2027-01-10T12:00:00.000Z',
    },
  ]);
});

test.each([
  [{ name: '  ' }, 'common.errors.required'],
  [{ name: 'x'.repeat(201) }, 'common.errors.tooLong'],
  [{ phone: '555' }, 'common.errors.invalidPhone'],
  [{ email: 'ana@' }, 'common.errors.invalidEmail'],
])('refuses the invalid fields of case %#', async (overrides, translationKey) => {
  await expect(
    createCustomer(createServices(), buildCustomerFields(overrides))
  ).rejects.toMatchObject({ translationKey });
});

test('refuses a second customer with the same name and phone', async () => {
  const services = createServices({ customers: [buildCustomer()] });

  await expect(
    createCustomer(services, buildCustomerFields({ name: 'ana ruiz', phone: '2105550142' }))
  ).rejects.toMatchObject({ translationKey: 'customers.errors.duplicate' });
});

test('regression issued-invoice-mutation: an edit leaves job snapshots unchanged', async () => {
  const services = createServices({ customers: [buildCustomer()], jobDetails: [linkedJobDetails] });

  await updateCustomer(services, 'customer-1', buildCustomerFields({ street: '902 Birch Road' }));

  expect(services.repository.getRecords()).toMatchObject({
    customers: [{ street: '902 Birch Road' }],
    jobs: [{ customerSnapshot: { street: '18 Alder Court' } }],
  });
});

test('refuses to update a deleted customer', async () => {
  await expect(
    updateCustomer(createServices(), 'customer-1', buildCustomerFields())
  ).rejects.toMatchObject({ translationKey: 'customers.errors.notFound' });
});

test('deletes a customer without jobs', async () => {
  const services = createServices({ customers: [buildCustomer()] });

  await deleteCustomer(services, 'customer-1');

  expect(services.repository.getRecords().customers).toEqual([]);
});

test('refuses to delete a customer with jobs', async () => {
  const services = createServices({ customers: [buildCustomer()], jobDetails: [linkedJobDetails] });

  await expect(deleteCustomer(services, 'customer-1')).rejects.toMatchObject({
    translationKey: 'customers.delete.blockedMessage',
  });
});
