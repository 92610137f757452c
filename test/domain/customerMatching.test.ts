import { resolveCustomer, selectSuggestions } from '~/domain/customerMatching';
import { buildCustomer, buildCustomerFields, buildJob } from '~/test/support/builders';

const NEW_RECORD = { id: 'customer-new', createdAt: '2027-01-10T12:00:00.000Z' };
const customers = [buildCustomer({ name: 'Íñigo Peña', email: 'inigo@example.com' })];

function resolveSnapshot(snapshotOverrides, customerId = null) {
  const job = buildJob({ customerId, customerSnapshot: buildCustomerFields(snapshotOverrides) });
  return resolveCustomer(customers, job, NEW_RECORD);
}

test.each([
  ['phone', { name: 'Íñigo Peña' }],
  ['phone, typed without accents', { name: ' inigo  pena', phone: '2105550142' }],
  ['phone with a country code', { name: 'Íñigo Peña', phone: '+1 210 555 0142' }],
  ['email', { name: 'Íñigo Peña', phone: '', email: 'Inigo@Example.com' }],
])('links the customer with the same name and %s', (_, snapshot) => {
  expect(resolveSnapshot(snapshot).customerId).toBe('customer-1');
});

test.each([
  ['only the name is the same', { name: 'Íñigo Peña', phone: '(512) 555-0199' }],
  ['only the phone is the same', { name: 'Tom Lee' }],
  ['the job has no phone and another email', { name: 'Íñigo Peña', phone: '', email: 'a@b.mx' }],
])('saves a new customer when %s', (_, snapshot) => {
  expect(resolveSnapshot(snapshot).customerId).toBe('customer-new');
});

test("copies the job's snapshot into a new customer", () => {
  expect(resolveSnapshot({ name: 'Tom Lee' }).customers).toEqual([
    ...customers,
    buildCustomer({ name: 'Tom Lee', ...NEW_RECORD }),
  ]);
});

test('returns the same customers array when it links', () => {
  expect(resolveSnapshot({ name: 'Íñigo Peña' }).customers).toBe(customers);
});

test('keeps the picked customer when the job has a new phone', () => {
  const snapshot = { name: 'Íñigo Peña', phone: '(512) 555-0199' };

  expect(resolveSnapshot(snapshot, 'customer-1').customerId).toBe('customer-1');
});

test('drops the picked customer when the name and the phone were both replaced', () => {
  const snapshot = { name: 'Tom Lee', phone: '(512) 555-0199' };

  expect(resolveSnapshot(snapshot, 'customer-1').customerId).toBe('customer-new');
});

describe('selectSuggestions', () => {
  function suggestNames(names, typedName) {
    const savedCustomers = names.map((name) => buildCustomer({ name }));
    return selectSuggestions(savedCustomers, typedName).map(({ name }) => name);
  }

  test('matches the start of a word only', () => {
    expect(suggestNames(['Diana Cruz', 'María-Ana Ruiz'], 'ana')).toEqual(['María-Ana Ruiz']);
  });

  test('offers the three latest customers', () => {
    expect(suggestNames(['Ana A', 'Ana B', 'Ana C', 'Ana D'], 'ana')).toEqual([
      'Ana D',
      'Ana C',
      'Ana B',
    ]);
  });
});
