import type { AppServices } from './appServices';
import { commitJobChange } from './jobCommit';
import { shareStoredFiles, type ShareServices, type StoredFile } from './shareService';

import { getAudioFormat } from '~/domain/audioFormat';
import { createSafeFileName } from '~/domain/fileName';
import type { Translate } from '~/locales';
import type { AudioClip } from '~/types/audioClip';
import type { JobDetails } from '~/types/jobDetails';

/** Names each clip by its position in the job, such as `Audio note 2 Ana Ruiz.m4a`. */
export function getAudioFiles({ job, audioClips }: JobDetails, t: Translate): StoredFile[] {
  return audioClips.map(({ filePath }, index) => {
    const { extension, mimeType } = getAudioFormat(filePath);
    const clipName = t('media.audio.clipName', { number: index + 1 });
    const fileName = createSafeFileName(`${clipName} ${job.customerSnapshot.name}`, extension);
    return { path: filePath, fileName, mimeType };
  });
}

export async function shareAudioClip(
  services: ShareServices,
  clip: AudioClip,
  t: Translate
): Promise<void> {
  const details = await services.repository.readJobDetails(clip.jobId);
  const files = getAudioFiles(details, t).filter(({ path }) => path === clip.filePath);
  await shareStoredFiles(services, files);
}

export async function deleteAudioClip(
  services: Pick<AppServices, 'repository' | 'getCurrentTime'>,
  clip: AudioClip
): Promise<void> {
  await commitJobChange(services, clip.jobId, ({ audioClips }) => ({
    stores: { audioClips: audioClips.filter(({ id }) => id !== clip.id) },
    deletedPaths: [clip.filePath],
  }));
}
