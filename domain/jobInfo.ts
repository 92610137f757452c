import { z } from 'zod';

import { isValidEmail, isValidPhone } from './contactValidation';
import { customerInputSchema, lineSchema, longTextSchema, REQUIRED_MESSAGE } from './fieldSchemas';

import type { Job } from '~/types/job';
import { encodeMessage } from '~/utils/validationMessage';

const enteredInfoSchema = customerInputSchema.extend({
  trade: lineSchema,
  serviceType: lineSchema,
  workDetails: longTextSchema,
});

/** The text fields of the Info tab. */
export type JobInfo = z.infer<typeof enteredInfoSchema>;
export type JobInfoField = keyof JobInfo;

const INFO_FIELDS = enteredInfoSchema.keyof().options;

/** In the order of the form. `contact` stands for "phone or email". */
const REQUIREMENTS = [
  'name',
  'street',
  'city',
  'postalCode',
  'contact',
  'trade',
  'serviceType',
  'workDetails',
] as const;
export type Requirement = (typeof REQUIREMENTS)[number];

function hasValidContact({ phone, email }: JobInfo): boolean {
  const [hasPhone, hasEmail] = [phone.trim() !== '', email.trim() !== ''];
  return (
    (hasPhone || hasEmail) &&
    (!hasPhone || isValidPhone(phone)) &&
    (!hasEmail || isValidEmail(email))
  );
}

/** Returns what prevents activation: an empty required field, or an invalid phone or email. */
export function findUnmetRequirements(info: JobInfo): Requirement[] {
  return REQUIREMENTS.filter((requirement) =>
    requirement === 'contact' ? !hasValidContact(info) : info[requirement].trim() === ''
  );
}

export const jobInfoSchema = enteredInfoSchema.superRefine((info, context) => {
  for (const requirement of findUnmetRequirements(info)) {
    if (requirement !== 'contact') {
      context.addIssue({ code: 'custom', path: [requirement], message: REQUIRED_MESSAGE });
    } else if (info.phone === '' && info.email === '') {
      context.addIssue({
        code: 'custom',
        path: ['phone'],
        message: encodeMessage('jobs.info.contactRequired'),
      });
    }
  }
});

export function getJobInfo({ customerSnapshot, trade, serviceType, workDetails }: Job): JobInfo {
  return { ...customerSnapshot, trade, serviceType, workDetails };
}

/**
 * Returns the typed fields that cannot be stored. A draft stores anything within the length
 * limits, such as half a phone number; an activated job stays valid.
 */
export function findRejectedFields(status: Job['status'], input: JobInfo): JobInfoField[] {
  const issues = (jobInfoSchema.safeParse(input).error?.issues ?? []).filter(
    (issue) => status !== 'draft' || issue.code === 'too_big'
  );
  return INFO_FIELDS.filter((field) => issues.some((issue) => issue.path[0] === field));
}

/** Returns `input`, trimmed, with the value of `fallbackInfo` in each field that is rejected. */
export function replaceRejectedFields(
  status: Job['status'],
  input: JobInfo,
  fallbackInfo: JobInfo
): JobInfo {
  const rejectedFields = findRejectedFields(status, input);
  const info = { ...fallbackInfo };
  for (const field of INFO_FIELDS) {
    if (!rejectedFields.includes(field)) info[field] = input[field].trim();
  }
  if (status !== 'draft' && !hasValidContact(info)) {
    info.phone = fallbackInfo.phone;
    info.email = fallbackInfo.email;
  }
  return info;
}

/** Applies `input` to `job`; a rejected field keeps its stored value. */
export function applyJobInfo(
  job: Job,
  input: JobInfo
): Pick<Job, 'customerSnapshot' | 'trade' | 'serviceType' | 'workDetails'> {
  const { trade, serviceType, workDetails, ...customerSnapshot } = replaceRejectedFields(
    job.status,
    input,
    getJobInfo(job)
  );
  return { customerSnapshot, trade, serviceType, workDetails };
}
