import type { Random } from './random';
import { BUSINESS_SUFFIXES, CITIES, FIRST_NAMES, LAST_NAMES, STREET_NAMES } from './vocabulary';

import type { Customer } from '~/types/customer';

const AREA_CODES = ['210', '726', '830', '512'];

function generateCustomer(random: Random, index: number, createdAt: string): Customer {
  const lastName = random.pickItem(LAST_NAMES);
  const secondLastName = random.getBoolean(0.5) ? ` ${random.pickItem(LAST_NAMES)}` : '';
  const name = random.getBoolean(0.1)
    ? `${lastName} ${random.pickItem(BUSINESS_SUFFIXES)}`
    : `${random.pickItem(FIRST_NAMES)} ${lastName}${secondLastName}`;
  const lineNumber = String(random.getInteger(0, 9999)).padStart(4, '0');
  return {
    id: random.createId(),
    name,
    street: `${random.getInteger(10, 9999)} ${random.pickItem(STREET_NAMES)}`,
    city: random.pickItem(CITIES),
    region: 'TX',
    postalCode: String(random.getInteger(78_002, 78_299)),
    phone: `(${random.pickItem(AREA_CODES)}) 555-${lineNumber}`,
    email: random.getBoolean(0.6) ? `customer${index + 1}@example.com` : '',
    taxId: '',
    billingAddress: '',
    createdAt,
  };
}

export function generateCustomers(random: Random, count: number, createdAt: string): Customer[] {
  return Array.from({ length: count }, (_, index) => generateCustomer(random, index, createdAt));
}
