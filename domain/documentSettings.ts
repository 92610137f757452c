import { z } from 'zod';

import { getNextDocumentNumber, NUMBERING_FIELDS, type DocumentCounters } from './documentNumber';
import { descriptionSchema, lineSchema } from './fieldSchemas';

import { paperSizeSchema, type BusinessProfile } from '~/types/businessProfile';
import { encodeMessage } from '~/utils/validationMessage';

const MAX_SEQUENCE_NUMBER = 999_999_999;
const MAX_DAY_COUNT = 365;
/** The most that fits on page one at 12 pt. */
const MAX_LEGAL_NOTICE_LENGTH = 1_000;

function isIntegerInRange(text: string, min: number, max: number): boolean {
  return /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
}

const sequenceNumberSchema = z
  .string()
  .trim()
  .refine(
    (text) => isIntegerInRange(text, 1, MAX_SEQUENCE_NUMBER),
    encodeMessage('documents.settings.errors.invalidNumber')
  );

const dayCountSchema = z
  .string()
  .trim()
  .refine(
    (text) => text === '' || isIntegerInRange(text, 0, MAX_DAY_COUNT),
    encodeMessage('documents.settings.errors.invalidDayCount', { limit: MAX_DAY_COUNT })
  );

/** The settings as they are typed. */
const documentSettingsSchema = z.object({
  estimatePrefix: lineSchema,
  invoicePrefix: lineSchema,
  nextEstimateNo: sequenceNumberSchema,
  nextInvoiceNo: sequenceNumberSchema,
  estimateValidityDays: dayCountSchema,
  paymentTermDays: dayCountSchema,
  paperSize: paperSizeSchema,
  taxLabel: lineSchema,
  paymentInstructions: descriptionSchema,
  terms: descriptionSchema,
  legalNotice: z
    .string()
    .trim()
    .max(
      MAX_LEGAL_NOTICE_LENGTH,
      encodeMessage('common.errors.tooLong', { limit: MAX_LEGAL_NOTICE_LENGTH })
    ),
});
export type DocumentSettingsInput = z.infer<typeof documentSettingsSchema>;

function createCounterSchema(currentValue: number): z.ZodString {
  return sequenceNumberSchema.refine(
    (text) => Number(text) >= currentValue,
    encodeMessage('documents.settings.errors.numberLowered', { number: currentValue })
  );
}

/** Also refuses a next number below its value in `counters`. */
export function createDocumentSettingsSchema(
  counters: DocumentCounters
): typeof documentSettingsSchema {
  return documentSettingsSchema.extend({
    nextEstimateNo: createCounterSchema(counters.nextEstimateNo),
    nextInvoiceNo: createCounterSchema(counters.nextInvoiceNo),
  });
}

/** Returns null unless `text` is a valid sequence number. */
export function parseSequenceNumber(text: string): number | null {
  return sequenceNumberSchema.safeParse(text).success ? Number(text) : null;
}

export function toDocumentSettingsInput(profile: BusinessProfile): DocumentSettingsInput {
  return {
    estimatePrefix: profile.estimatePrefix,
    invoicePrefix: profile.invoicePrefix,
    nextEstimateNo: String(profile.nextEstimateNo),
    nextInvoiceNo: String(profile.nextInvoiceNo),
    estimateValidityDays: String(profile.estimateValidityDays ?? ''),
    paymentTermDays: String(profile.paymentTermDays ?? ''),
    paperSize: profile.paperSize,
    taxLabel: profile.taxLabel,
    paymentInstructions: profile.paymentInstructions,
    terms: profile.terms,
    legalNotice: profile.legalNotice,
  };
}

function parseDayCount(text: string): number | null {
  return text === '' ? null : Number(text);
}

/** `input` must have passed the schema. */
export function applyDocumentSettings(
  profile: BusinessProfile,
  input: DocumentSettingsInput
): BusinessProfile {
  return {
    ...profile,
    ...input,
    nextEstimateNo: Number(input.nextEstimateNo),
    nextInvoiceNo: Number(input.nextInvoiceNo),
    estimateValidityDays: parseDayCount(input.estimateValidityDays),
    paymentTermDays: parseDayCount(input.paymentTermDays),
  };
}

/** Returns the next document number of each kind whose counter `input` raises. */
export function listRaisedNumbers(
  profile: BusinessProfile,
  input: DocumentSettingsInput
): string[] {
  const nextProfile = applyDocumentSettings(profile, input);
  return (['invoice', 'estimate'] as const)
    .filter((kind) => {
      const { counter } = NUMBERING_FIELDS[kind];
      return nextProfile[counter] > profile[counter];
    })
    .map((kind) => getNextDocumentNumber(nextProfile, kind));
}
