import { createDefaultProfile } from '~/domain/businessProfile';
import type { BusinessProfile } from '~/types/businessProfile';
import type { Customer, CustomerFields } from '~/types/customer';
import type { Job } from '~/types/job';
import { EMPTY_JOB_STORES, type JobDetails } from '~/types/jobDetails';
import type { JobPayment } from '~/types/jobPayment';
import type { LineItem } from '~/types/lineItem';
import type { Photo } from '~/types/photo';
import type { WritingDraft } from '~/types/writingDraft';

const CREATED_AT = '2027-01-08T16:00:00.000Z';

export function buildProfile(overrides: Partial<BusinessProfile> = {}): BusinessProfile {
  return { ...createDefaultProfile('profile-1', 'US'), name: 'Montoya Plumbing', ...overrides };
}

export function buildCustomerFields(overrides: Partial<CustomerFields> = {}): CustomerFields {
  return {
    name: 'Ana Ruiz',
    street: '18 Alder Court',
    city: 'San Antonio',
    region: 'TX',
    postalCode: '78209',
    phone: '(210) 555-0142',
    email: '',
    taxId: '',
    billingAddress: '',
    ...overrides,
  };
}

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  return { id: 'customer-1', createdAt: CREATED_AT, ...buildCustomerFields(), ...overrides };
}

export function buildJob(overrides: Partial<Job> = {}): Job {
  return {
    id: 'job-1',
    customerId: null,
    customerSnapshot: buildCustomerFields(),
    trade: 'plumbing',
    serviceType: 'Water heater repair',
    serviceDate: null,
    workDetails: 'No hot water.',
    notes: '',
    includeNotesInReport: null,
    status: 'active',
    currency: 'USD',
    taxRatePct: '0',
    discountType: 'none',
    discountValue: '0',
    depositAmount: '0',
    templateId: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    completedAt: null,
    total: '0.00',
    amountPaid: '0.00',
    lineItemCount: 0,
    estimateNumber: null,
    invoice: null,
    paidByMonth: {},
    ...overrides,
  };
}

export function buildJobDetails(overrides: Partial<JobDetails> = {}): JobDetails {
  return { ...EMPTY_JOB_STORES, job: buildJob(), ...overrides };
}

export function buildLineItem(overrides: Partial<LineItem> = {}): LineItem {
  return {
    id: 'line-1',
    jobId: 'job-1',
    kind: 'part',
    description: 'Heating element',
    quantity: '1',
    unitPrice: '50.00',
    isTaxable: true,
    sort: 0,
    ...overrides,
  };
}

export function buildPayment(overrides: Partial<JobPayment> = {}): JobPayment {
  return {
    id: 'payment-1',
    jobId: 'job-1',
    amount: '100.00',
    method: 'cash',
    paidOn: '2027-01-08',
    note: '',
    ...overrides,
  };
}

export function buildWritingDraft(overrides: Partial<WritingDraft> = {}): WritingDraft {
  return {
    id: 'draft-1',
    jobId: 'job-1',
    kind: 'report',
    language: 'en',
    body: 'Replaced the heating element.',
    createdAt: '2027-01-08T15:00:00.000Z',
    ...overrides,
  };
}

export function buildReportPhoto(index: number, overrides: Partial<Photo> = {}): Photo {
  return {
    id: `photo-${index}`,
    jobId: 'job-1',
    filePath: `job-data/job-1/photos/photo-${index}.jpg`,
    thumbnailPath: `job-data/job-1/photos/photo-${index}-thumbnail.jpg`,
    width: 2048,
    height: 1536,
    includeInReport: true,
    caption: '',
    stage: 'none',
    takenAt: '2027-01-08T16:00:00.000Z',
    ...overrides,
  };
}
