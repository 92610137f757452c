import type { AppServices } from './appServices';
import { createStarterTemplates } from './templateService';
import { deleteCacheFiles } from './temporaryFiles';

import {
  createDefaultProfile,
  type ProfileInput,
  profileInputSchema,
} from '~/domain/businessProfile';
import { parseInput } from '~/domain/fieldSchemas';
import { getLogoPath } from '~/services/storage/paths';
import type { Change } from '~/services/storage/repository';
import type { BusinessProfile } from '~/types/businessProfile';
import type { Language } from '~/types/preferences';

/** PNG keeps a transparent background; 512 pixels is sharp at the printed size. */
const LOGO_ENCODING = { maxDimension: 512, format: 'png', quality: 1 } as const;

export function getLogoUri(
  { repository }: Pick<AppServices, 'repository'>,
  { logoPath }: BusinessProfile
): string | null {
  return logoPath && repository.getFileUri(logoPath);
}

/** Resolves to a downscaled copy of the chosen image in the cache, or to why there is none. */
export async function pickLogo(
  services: AppServices
): Promise<{ status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' }> {
  const result = await services.imagePicker.pickFromLibrary(1);
  if (result.status !== 'picked') return result;
  const [sourceUri] = result.uris;
  if (!sourceUri) return { status: 'cancelled' };
  try {
    const { uri } = await services.imageProcessor.encodeImage(sourceUri, LOGO_ENCODING);
    return { status: 'picked', uri };
  } finally {
    await deleteCacheFiles(services.fileSystem, result.uris);
  }
}

function createProfileChange(
  services: AppServices,
  storedProfile: BusinessProfile,
  input: ProfileInput
): Change {
  const { logoUri, ...fields } = parseInput(profileInputSchema, input);
  const profile = { ...storedProfile, ...fields };
  if (logoUri === getLogoUri(services, storedProfile)) return { profile };
  // A new file name keeps image caches from showing the replaced logo.
  const logoFile =
    logoUri === null
      ? null
      : { sourceUri: logoUri, path: getLogoPath(`${services.createId()}.png`) };
  return {
    profile: { ...profile, logoPath: logoFile?.path ?? null },
    addedFiles: logoFile ? [logoFile] : [],
    deletedPaths: storedProfile.logoPath ? [storedProfile.logoPath] : [],
  };
}

/** The first save, at onboarding, also creates the starter templates in `language`. */
export async function saveProfile(
  services: AppServices,
  input: ProfileInput,
  language: Language
): Promise<void> {
  const { repository, fileSystem, deviceLocale, createId } = services;
  const { addedFiles = [] } = await repository.commit(({ records }): Change => {
    if (records.profile) return createProfileChange(services, records.profile, input);
    const defaultProfile = createDefaultProfile(createId(), deviceLocale.regionCode);
    return {
      ...createProfileChange(services, defaultProfile, input),
      templates: createStarterTemplates(language, createId),
    };
  });
  await deleteCacheFiles(
    fileSystem,
    addedFiles.map(({ sourceUri }) => sourceUri)
  );
}
