import { createContactUrl } from '~/domain/contactUrls';

test.each([
  ['call', '(210) 555-0142', 'tel:2105550142'],
  ['call', '(+52) 55 1234 5678', 'tel:+525512345678'],
  ['call', '210-555-0142 ext. 12', 'tel:2105550142,12'],
  ['call', 'Fax 210-555-0142', 'tel:2105550142'],
  ['call', 'Alex 2105550142', 'tel:2105550142'],
  ['text', '210-555-0142 x12', 'sms:2105550142'],
  ['call', '555', null],
])('creates the %s URL of %j', (method, phone, expectedUrl) => {
  expect(createContactUrl(method, { phone, email: '' })).toBe(expectedUrl);
});

test.each([
  [' ana@example.com ', 'mailto:ana@example.com'],
  ['ana?subject=hi@example.com', 'mailto:ana%3Fsubject%3Dhi@example.com'],
  ['ana@', null],
])('creates the email URL of %j', (email, expectedUrl) => {
  expect(createContactUrl('email', { phone: '', email })).toBe(expectedUrl);
});
