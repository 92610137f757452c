import type { AppServices } from './appServices';

import { parseInput } from '~/domain/fieldSchemas';
import { STARTER_TEMPLATES } from '~/domain/starterTemplates';
import { type TemplateInput, templateInputSchema } from '~/domain/templateSchemas';
import { createTranslate } from '~/locales';
import type { Language } from '~/types/preferences';
import type { Template } from '~/types/template';
import { UserError } from '~/utils/userError';

type TemplateServices = Pick<AppServices, 'repository' | 'createId'>;

/** Prices are zero, for the owner to fill in. */
export function createStarterTemplates(language: Language, createId: () => string): Template[] {
  const t = createTranslate(language);
  return STARTER_TEMPLATES.map(({ key, trade, lineItems }) => ({
    id: createId(),
    name: t(`templates.starters.${key}.name`),
    trade,
    serviceType: t(`templates.starters.${key}.name`),
    workDetails: t(`templates.starters.${key}.workDetails`),
    notes: t(`templates.starters.${key}.notes`),
    lineItems: lineItems.map(({ key: itemKey, kind, quantity }) => ({
      kind,
      description: t(`templates.starterItems.${itemKey}`),
      quantity,
      unitPrice: '0',
      isTaxable: true,
    })),
  }));
}

export async function addStarterTemplates(
  { repository, createId }: TemplateServices,
  language: Language
): Promise<void> {
  await repository.commit(({ records }) => ({
    templates: [...records.templates, ...createStarterTemplates(language, createId)],
  }));
}

export async function createTemplate(
  { repository, createId }: TemplateServices,
  input: TemplateInput
): Promise<void> {
  const template = { id: createId(), ...parseInput(templateInputSchema, input) };
  await repository.commit(({ records }) => ({ templates: [...records.templates, template] }));
}

export async function updateTemplate(
  { repository }: TemplateServices,
  templateId: string,
  input: TemplateInput
): Promise<void> {
  const updatedTemplate = { id: templateId, ...parseInput(templateInputSchema, input) };
  await repository.commit(({ records: { templates } }) => {
    if (!templates.some(({ id }) => id === templateId)) {
      throw new UserError(`No template has id ${templateId}`, 'templates.errors.notFound');
    }
    return {
      templates: templates.map((template) =>
        template.id === templateId ? updatedTemplate : template
      ),
    };
  });
}

/** Jobs hold copies of a template's values, so none of them changes. */
export async function deleteTemplate(
  { repository }: TemplateServices,
  templateId: string
): Promise<void> {
  await repository.commit(({ records }) => ({
    templates: records.templates.filter(({ id }) => id !== templateId),
  }));
}

/** Leaves out the notes, which can hold one customer's gate code and would reach other jobs. */
export async function saveJobAsTemplate(
  services: TemplateServices,
  jobId: string,
  name: string
): Promise<void> {
  const { job, lineItems } = await services.repository.readJobDetails(jobId);
  const { trade, serviceType, workDetails } = job;
  await createTemplate(services, { name, trade, serviceType, workDetails, notes: '', lineItems });
}
