import { useCallback, useRef, useState } from 'react';

import { useAction } from './useAction';
import { useLocalizer } from './useLocalizer';
import { useNotice } from './useNotice';
import { useServices } from './useServices';

import {
  importPhotos,
  pickPhotos,
  type PhotoImportResult,
  type PhotoSource,
} from '~/services/photoImportService';
import { getErrorText } from '~/utils/userError';

export type ImportProgress = { source: PhotoSource; processedCount: number; totalCount: number };

type PhotoImport = {
  progress: ImportProgress | null;
  addPhotos(source: PhotoSource): Promise<void>;
  cancel(): void;
};

/** Returns a function that shows the outcome, with `successText` if every photo was added. */
export function useImportNotice(): (result: PhotoImportResult, successText: string) => void {
  const { t } = useLocalizer();
  const notice = useNotice();
  return useCallback(
    ({ totalCount, addedCount, unreadableCount, error }, successText) => {
      if (addedCount === totalCount) return notice.showSuccess(successText);
      if (error && addedCount === 0) return notice.showError(error);
      const sentences = [
        totalCount > 1 && t('media.import.partial', { addedCount, totalCount }),
        unreadableCount > 0 && t('media.import.unreadable', { count: unreadableCount }),
        error && getErrorText(t, error),
      ];
      notice.showWarning(sentences.filter(Boolean).join(' '));
    },
    [t, notice]
  );
}

export function usePhotoImport(
  jobId: string,
  onDenied: (source: PhotoSource) => void
): PhotoImport {
  const services = useServices();
  const { t } = useLocalizer();
  const showImportNotice = useImportNotice();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  async function pickAndImport(source: PhotoSource): Promise<void> {
    const picked = await pickPhotos(services, jobId, source);
    if (picked.status === 'denied') onDenied(source);
    if (picked.status !== 'picked') return;

    controllerRef.current = new AbortController();
    const totalCount = picked.uris.length;
    const result = await importPhotos(services, jobId, picked.uris, {
      signal: controllerRef.current.signal,
      onProgress: (processedCount) => setProgress({ source, processedCount, totalCount }),
    });
    showImportNotice(result, t('media.import.added', { count: totalCount }));
  }

  const { run: addPhotos } = useAction((source: PhotoSource) => {
    // The picker closes before it has copied a large selection, so progress starts at the tap.
    setProgress({ source, processedCount: 0, totalCount: 0 });
    return pickAndImport(source).finally(() => setProgress(null));
  });

  return { progress, addPhotos, cancel: () => controllerRef.current?.abort() };
}
