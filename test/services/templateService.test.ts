import { templateInputSchema } from '~/domain/templateSchemas';
import {
  createStarterTemplates,
  createTemplate,
  deleteTemplate,
  saveJobAsTemplate,
  updateTemplate,
} from '~/services/templateService';
import { createInMemoryRepository } from '~/test/fakes/inMemoryRepository';
import { buildJob, buildJobDetails, buildLineItem } from '~/test/support/builders';

const createId = () => 'template-1';
const [template] = createStarterTemplates('en', createId);

function createServices(seed = {}) {
  return { repository: createInMemoryRepository(seed), createId };
}

test.each([
  ['en', 'Water heater replacement'],
  ['es', 'Cambio de calentador de agua'],
])('writes the starters in %s', (language, expectedName) => {
  expect(createStarterTemplates(language, createId)[0].name).toBe(expectedName);
});

test.each(['en', 'es'])("the %s starters pass the editor's validation", (language) => {
  const starters = createStarterTemplates(language, createId);

  expect(templateInputSchema.array().length(8).safeParse(starters).error).toBeUndefined();
});

test('leaves the prices of the starters at zero', () => {
  const lineItems = createStarterTemplates('en', createId).flatMap((starter) => starter.lineItems);

  expect(new Set(lineItems.map(({ unitPrice }) => unitPrice))).toEqual(new Set(['0']));
});

test("saves a job's work and items, without its notes or record ids", async () => {
  const job = buildJob({ notes: 'Gate code 4471' });
  const services = createServices({
    jobDetails: [buildJobDetails({ job, lineItems: [buildLineItem()] })],
  });

  await saveJobAsTemplate(services, 'job-1', 'Heater repair');

  expect(services.repository.getRecords().templates).toEqual([
    {
      id: 'template-1',
      name: 'Heater repair',
      trade: 'plumbing',
      serviceType: 'Water heater repair',
      workDetails: 'No hot water.',
      notes: '',
      lineItems: [
        {
          kind: 'part',
          description: 'Heating element',
          quantity: '1',
          unitPrice: '50.00',
          isTaxable: true,
        },
      ],
    },
  ]);
});

test('refuses a template without a name', async () => {
  await expect(createTemplate(createServices(), { ...template, name: ' ' })).rejects.toMatchObject({
    translationKey: 'common.errors.required',
  });
});

test('refuses a template with 501 line items', async () => {
  const lineItems = Array(501).fill(buildLineItem());

  await expect(createTemplate(createServices(), { ...template, lineItems })).rejects.toMatchObject({
    translationParams: { limit: 500 },
  });
});

test('refuses to update a deleted template', async () => {
  await expect(updateTemplate(createServices(), 'template-1', template)).rejects.toMatchObject({
    translationKey: 'templates.errors.notFound',
  });
});

test('deletes only the given template', async () => {
  const otherTemplate = { ...template, id: 'template-2' };
  const services = createServices({ templates: [template, otherTemplate] });

  await deleteTemplate(services, 'template-1');

  expect(services.repository.getRecords().templates).toEqual([otherTemplate]);
});
