import { useEffect } from 'react';

import { useAction } from './useAction';
import { useLocalizer } from './useLocalizer';
import { useNotice } from './useNotice';
import { useImportNotice } from './usePhotoImport';
import { useServices } from './useServices';

import { resumePhotoImport } from '~/services/photoImportService';
import { recoverRecordings } from '~/services/recordingService';

/** Adds the recordings and photos that the previous run did not save. Mount it once, at the root. */
export function useMediaRecovery(): void {
  const services = useServices();
  const { t } = useLocalizer();
  const notice = useNotice();
  const showImportNotice = useImportNotice();

  const { run: recoverAudio } = useAction(async () => {
    const { savedCount, lostCount, failedCount } = await recoverRecordings(services);
    // One notice is visible at a time, so the most serious outcome takes it.
    if (lostCount > 0) {
      notice.showWarning(t('media.recovery.recordingLost'));
    } else if (failedCount > 0) {
      notice.showWarning(t('media.errors.saveFailed'));
    } else if (savedCount > 0) {
      notice.showSuccess(t('media.recovery.recordingsSaved', { count: savedCount }));
    }
  });

  const { run: recoverPhotos } = useAction(async () => {
    const result = await resumePhotoImport(services);
    if (result) {
      showImportNotice(result, t('media.recovery.photosAdded', { count: result.totalCount }));
    }
  });

  useEffect(() => {
    void recoverAudio();
    void recoverPhotos();
  }, [recoverAudio, recoverPhotos]);
}
