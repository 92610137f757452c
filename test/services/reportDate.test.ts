import { changeJobStatus } from '~/services/jobService';
import { createDocumentServices, previewAndSave } from '~/test/support/documentServices';

async function saveReportInJanuary() {
  const services = createDocumentServices();
  const report = await previewAndSave(services, { kind: 'report' });
  services.setCurrentTime('2027-05-01T12:00:00.000Z');
  return { services, report };
}

test('an unchanged report adds nothing on a later day', async () => {
  const { services, report } = await saveReportInJanuary();

  expect(await previewAndSave(services, { kind: 'report' })).toEqual(report);
});

test('a changed report is issued on the day of the change', async () => {
  const { services } = await saveReportInJanuary();
  await changeJobStatus(services, 'job-1', 'complete');

  expect((await previewAndSave(services, { kind: 'report' })).issueDate).toBe('2027-05-01');
});
