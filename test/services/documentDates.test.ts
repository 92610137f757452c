/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { createDocumentServices, printText } from '~/test/support/documentServices';

declare function setTimeZone(timeZone: string): void;

test.each([
  ['America/Los_Angeles', '2027-01-01T07:30:00Z', 'December 31, 2026 Due January 15, 2027'],
  ['Europe/Madrid', '2026-12-31T23:30:00Z', 'January 1, 2027 Due January 16, 2027'],
  ['America/Los_Angeles', '2027-03-08T07:30:00Z', 'March 7, 2027 Due March 22, 2027'],
  ['Europe/Madrid', '2027-10-24T22:30:00Z', 'October 25, 2027 Due November 9, 2027'],
])('local-date: an invoice made in %s at %s is issued %s', async (timeZone, time, expected) => {
  setTimeZone(timeZone);
  const services = createDocumentServices({}, { paymentTermDays: 15 });
  services.setCurrentTime(time);

  expect(await printText(services)).toContain(`Issued ${expected}`);
});
