import { type CustomerFields, EMPTY_CUSTOMER_FIELDS } from '~/types/customer';

const DEFAULT_FIELDS = { ...EMPTY_CUSTOMER_FIELDS, city: 'San Antonio', region: 'TX' };

/** Keyed by customer id. */
export const SAMPLE_CUSTOMERS = {
  'ana-ruiz': {
    ...DEFAULT_FIELDS,
    name: 'Ana Ruiz',
    street: '18 Alder Court',
    postalCode: '78209',
    phone: '(210) 555-0142',
    email: 'ana.ruiz@example.com',
  },
  'tom-lee': {
    ...DEFAULT_FIELDS,
    name: 'Tom Lee',
    street: '2204 Blanco Road',
    postalCode: '78212',
    phone: '(210) 555-0117',
  },
  'oak-hill': {
    ...DEFAULT_FIELDS,
    name: 'Oak Hill Apartments',
    street: '905 Live Oak Lane, Unit 12',
    postalCode: '78229',
    phone: '(210) 555-0163',
    email: 'manager@oakhill.example',
    billingAddress: 'Whitaker Properties LLC\nPO Box 4410\nAustin, TX 78765',
  },
  'jose-pena': {
    ...DEFAULT_FIELDS,
    name: 'José Peña',
    street: '331 Nogalitos Street',
    postalCode: '78204',
    phone: '(726) 555-0109',
  },
  'la-espiga': {
    ...DEFAULT_FIELDS,
    name: 'Panadería La Espiga',
    street: '1520 Culebra Road',
    postalCode: '78201',
    phone: '(210) 555-0171',
    email: 'pagos@laespiga.example',
  },
  'grace-okafor': {
    ...DEFAULT_FIELDS,
    name: 'Grace Okafor',
    street: '67 Cedar Elm Drive',
    city: 'Helotes',
    postalCode: '78023',
    email: 'grace.okafor@example.com',
  },
} satisfies Record<string, CustomerFields>;
