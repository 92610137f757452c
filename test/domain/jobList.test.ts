/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { groupJobsByStatus } from '~/domain/jobList';
import { buildJob } from '~/test/support/builders';

test("sorts a service date after the previous evening's jobs, whose UTC date is the same", () => {
  setTimeZone('America/Phoenix');
  const jobs = [
    buildJob({ id: 'evening-of-the-8th', createdAt: '2027-01-09T03:00:00.000Z' }),
    buildJob({ id: 'service-on-the-9th', serviceDate: '2027-01-09' }),
  ];

  const { active } = groupJobsByStatus(jobs);

  expect(active.map(({ id }) => id)).toEqual(['service-on-the-9th', 'evening-of-the-8th']);
});
