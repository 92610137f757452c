import { getTradeLabel, TRADES } from './trades';

import { createTranslate } from '~/locales';
import { type CustomerFields, customerFieldsSchema } from '~/types/customer';
import type { Job } from '~/types/job';
import { languageSchema } from '~/types/preferences';

const CUSTOMER_FIELD_NAMES = customerFieldsSchema.keyof().options;

// A trade is found by its name in either language, so cached texts survive a language change.
const TRADE_NAMES = new Map<string, string>(
  TRADES.map((trade) => [
    trade,
    languageSchema.options
      .map((language) => getTradeLabel(createTranslate(language), trade))
      .join(' '),
  ])
);

export function getCustomerSearchFields(customer: CustomerFields): string[] {
  return CUSTOMER_FIELD_NAMES.map((fieldName) => customer[fieldName]);
}

export function getJobSearchFields(job: Job): string[] {
  return [
    ...getCustomerSearchFields(job.customerSnapshot),
    TRADE_NAMES.get(job.trade) ?? job.trade,
    job.serviceType,
    job.estimateNumber ?? '',
    job.invoice?.number ?? '',
    job.workDetails,
    job.notes,
  ];
}
