import * as fc from 'fast-check';

import { isValidEmail, isValidPhone } from '~/domain/contactValidation';
import { applyJobInfo, findUnmetRequirements, getJobInfo, type JobInfo } from '~/domain/jobInfo';
import { buildJob } from '~/test/support/builders';

const buildInfo = (overrides: Partial<JobInfo> = {}) => ({
  ...getJobInfo(buildJob()),
  ...overrides,
});

describe('contact validation', () => {
  test.each(['5550142', ' (210) 555-0142 ', '+52 1 55 1234 5678', '123456789012345'])(
    'accepts the phone %j',
    (phone) => {
      expect(isValidPhone(phone)).toBe(true);
    }
  );

  test.each(['', '555-014', '1234567890123456', 'call me'])('rejects the phone %j', (phone) => {
    expect(isValidPhone(phone)).toBe(false);
  });

  test.each([' ana@example.com ', "o'dell+jobs@mail.example.co", 'peña@ejemplo.es'])(
    'accepts the email %j',
    (email) => {
      expect(isValidEmail(email)).toBe(true);
    }
  );

  test.each(['', 'ana@example', 'ana ruiz@example.com', 'ana@example..com', 'ana@example,com'])(
    'rejects the email %j',
    (email) => {
      expect(isValidEmail(email)).toBe(false);
    }
  );
});

describe('findUnmetRequirements', () => {
  test('counts "phone or email" as one requirement', () => {
    expect(findUnmetRequirements(buildInfo({ phone: '', email: '' }))).toEqual(['contact']);
  });

  test('accepts an email without a phone', () => {
    expect(findUnmetRequirements(buildInfo({ phone: '', email: 'ana@example.com' }))).toEqual([]);
  });

  test('rejects an invalid email beside a valid phone', () => {
    expect(findUnmetRequirements(buildInfo({ email: 'ana@' }))).toEqual(['contact']);
  });

  test('treats spaces as an empty field', () => {
    expect(findUnmetRequirements(buildInfo({ city: '  ' }))).toEqual(['city']);
  });

  test('does not require the region', () => {
    expect(findUnmetRequirements(buildInfo({ region: '' }))).toEqual([]);
  });
});

describe('applyJobInfo', () => {
  test('stores half a phone number in a draft', () => {
    const { customerSnapshot } = applyJobInfo(
      buildJob({ status: 'draft' }),
      buildInfo({ phone: '(210) 5' })
    );

    expect(customerSnapshot.phone).toBe('(210) 5');
  });

  test('keeps the stored value of a field past its length limit', () => {
    const { serviceType } = applyJobInfo(
      buildJob({ status: 'draft' }),
      buildInfo({ serviceType: 'x'.repeat(201) })
    );

    expect(serviceType).toBe('Water heater repair');
  });

  test('stores the valid fields of an active job and keeps the last valid value of the others', () => {
    const { customerSnapshot } = applyJobInfo(
      buildJob(),
      buildInfo({ name: '', city: ' Austin ' })
    );

    expect(customerSnapshot).toMatchObject({ name: 'Ana Ruiz', city: 'Austin' });
  });

  test('never leaves an active job with an unmet requirement', () => {
    const text = fc.constantFrom(
      '',
      ' ',
      '555',
      '210 555 0199',
      'ana@',
      'ana@example.com',
      'x'.repeat(201)
    );
    const edit = fc.record({ name: text, city: text, phone: text, email: text, trade: text });
    fc.assert(
      fc.property(fc.array(edit), (edits) => {
        const job = edits.reduce(
          (current, fields) => ({ ...current, ...applyJobInfo(current, buildInfo(fields)) }),
          buildJob()
        );
        expect(findUnmetRequirements(getJobInfo(job))).toEqual([]);
      })
    );
  });
});
