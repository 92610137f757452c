import type { SAMPLE_CUSTOMERS } from './sampleCustomers';

import type { CustomerFields } from '~/types/customer';
import type { DocumentKind } from '~/types/generatedDocument';
import type { Job } from '~/types/job';
import type { PaymentMethod } from '~/types/jobPayment';
import type { LineItemKind } from '~/types/lineItem';

export type SampleJob = {
  /** The id of a saved customer, or the fields typed into a draft. */
  customer: keyof typeof SAMPLE_CUSTOMERS | Partial<CustomerFields>;
  ageInDays: number;
  fields: Pick<Job, 'id' | 'status' | 'serviceType'> & Partial<Job>;
  lineItems?: [kind: LineItemKind, description: string, quantity: string, unitPrice: string][];
  payments?: [amount: string, method: PaymentMethod][];
  documentKinds?: DocumentKind[];
  hasMedia?: boolean;
};

/** Oldest first, which is the order of their document numbers. */
export const SAMPLE_JOBS: SampleJob[] = [
  {
    customer: 'ana-ruiz',
    ageInDays: 75,
    fields: {
      id: 'completed-uninvoiced',
      status: 'completed',
      serviceType: 'Toilet repair',
      workDetails: 'The hall toilet runs. Replace the fill valve and the flapper.',
    },
    lineItems: [
      ['part', 'Fill valve and flapper kit', '1', '28.00'],
      ['labor', 'Labor', '1', '80.00'],
    ],
    payments: [['116.91', 'cash']],
  },
  {
    customer: 'oak-hill',
    ageInDays: 38,
    fields: {
      id: 'completed-overdue',
      status: 'completed',
      serviceType: 'Main line cleaning',
      workDetails: 'The main line backs up into unit 12. Cable it and inspect it by camera.',
      notes: 'Roots at 42 ft, near the oak. Recommended a liner within the year.',
    },
    lineItems: [
      ['labor', 'Cable main line, up to 75 ft', '1', '325.00'],
      ['labor', 'Camera inspection', '1', '160.00'],
      ['part', 'Cleanout cap, 4 in', '1', '14.50'],
    ],
    documentKinds: ['invoice'],
  },
  {
    customer: 'la-espiga',
    ageInDays: 9,
    fields: {
      id: 'completed-partial',
      status: 'completed',
      serviceType: 'Trampa de grasa',
      workDetails: 'Cambiar la trampa de grasa de la cocina y probar el desagüe.',
    },
    lineItems: [
      ['part', 'Trampa de grasa de 50 lb', '1', '640.00'],
      ['labor', 'Mano de obra', '5', '80.00'],
    ],
    payments: [['500.00', 'check']],
    documentKinds: ['invoice'],
  },
  {
    customer: 'tom-lee',
    ageInDays: 5,
    fields: {
      id: 'completed-paid',
      status: 'completed',
      serviceType: 'Garbage disposal replacement',
      workDetails: 'The disposal leaks from its housing. Replace it and check the drain.',
      notes: 'Ran it for ten minutes with no leak. Took the old unit away.',
    },
    lineItems: [
      ['part', 'Disposal, 3/4 hp', '1', '189.00'],
      ['labor', 'Labor', '1.5', '80.00'],
    ],
    payments: [['334.49', 'card']],
    documentKinds: ['invoice'],
  },
  {
    customer: 'grace-okafor',
    ageInDays: 3,
    fields: {
      id: 'active-estimated',
      status: 'active',
      serviceType: 'Tankless heater installation',
      workDetails: 'Replace the 50-gallon tank with a tankless gas heater on the garage wall.',
      depositAmount: '800.00',
    },
    lineItems: [
      ['part', 'Tankless heater, 199,000 BTU', '1', '1450.00'],
      ['material', 'Gas pipe, 3/4 in, per ft', '22', '6.75'],
      ['material', 'Concentric vent kit', '1', '135.00'],
      ['labor', 'Labor', '8', '80.00'],
    ],
    documentKinds: ['estimate'],
  },
  {
    customer: 'jose-pena',
    ageInDays: 2,
    fields: {
      id: 'active-unpriced',
      status: 'active',
      serviceType: 'Fuga en la cocina',
      workDetails: 'Gotea debajo del fregadero. Cambiar la trampa y las llaves de paso.',
      notes: 'La tuberia del fregadero tiene una fuga. Hay que canbiar la valvula de 1/2".',
    },
  },
  {
    customer: 'ana-ruiz',
    ageInDays: 1,
    fields: {
      id: 'active-with-media',
      status: 'active',
      serviceType: 'Water heater repair',
      workDetails: 'No hot water. Test both elements and the thermostats, and flush the tank.',
      notes:
        'Both elements read open. Replaced them with 4500 W elements and flushed the tank. ' +
        'Water at the kitchen tap is 120 °F. The anode rod should be replaced next year.',
      discountType: 'percent',
      discountValue: '10',
    },
    lineItems: [
      ['part', 'Heating element', '2', '50.00'],
      ['labor', 'Labor', '1', '80.00'],
    ],
    payments: [['100.00', 'cash']],
    hasMedia: true,
  },
  {
    customer: 'tom-lee',
    ageInDays: 1,
    fields: {
      id: 'draft-complete',
      status: 'draft',
      serviceType: 'Outdoor faucet',
      workDetails: 'Add a frost-free hose faucet on the east wall.',
    },
    lineItems: [['part', 'Frost-free faucet, 12 in', '1', '42.00']],
  },
  {
    customer: { name: 'Marcus Reed', phone: '(830) 555-0126', city: 'Boerne' },
    ageInDays: 0,
    fields: { id: 'draft-incomplete', status: 'draft', serviceType: 'Low water pressure' },
  },
];
