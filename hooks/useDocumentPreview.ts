import { useEffect, useRef, useState } from 'react';

import { useRequireSavedJob } from './useAutosave';
import { useJobDetails } from './useRecords';
import { useServices } from './useServices';

import type { DocumentOptions } from '~/domain/documentContent';
import type { PrintProgress } from '~/services/documentPrintService';
import {
  discardPreview,
  OutdatedPreviewError,
  previewDocument,
  saveDocument,
  type DocumentPreview,
} from '~/services/documentService';
import type { GeneratedDocument } from '~/types/generatedDocument';

export type PreviewState =
  | { status: 'printing'; progress?: PrintProgress }
  | { status: 'ready'; preview: DocumentPreview }
  | { status: 'failed'; error: unknown };

type PreviewControls = {
  state: PreviewState;
  reprint(): void;
  /** Rejects and reprints if the preview is outdated. */
  save(preview: DocumentPreview): Promise<GeneratedDocument>;
};

/** Saves the job's pending edits and prints it, again whenever an option changes. */
export function useDocumentPreview(
  jobId: string,
  { kind, language, dueDate }: DocumentOptions
): PreviewControls {
  const services = useServices();
  const requireSavedJob = useRequireSavedJob();
  const includesNotes = useJobDetails(jobId, ({ job }) => job.includeNotesInReport);
  const [state, setState] = useState<PreviewState>({ status: 'printing' });
  const [reprintCount, setReprintCount] = useState(0);
  const latestSaveRef = useRef<Promise<unknown>>(null);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const updateState = (nextState: PreviewState): void => {
      if (!signal.aborted) setState(nextState);
    };
    const printing = requireSavedJob(jobId).then(() =>
      previewDocument(
        services,
        jobId,
        { kind, language, dueDate },
        { signal, onProgress: (progress) => updateState({ status: 'printing', progress }) }
      )
    );
    printing.then(
      (preview) => updateState({ status: 'ready', preview }),
      (error: unknown) => updateState({ status: 'failed', error })
    );

    return () => {
      abortController.abort();
      setState({ status: 'printing' });
      // A save that is still running reads the preview's file.
      void Promise.allSettled([printing, latestSaveRef.current]).then(([result]) =>
        result.status === 'fulfilled' ? discardPreview(services, result.value) : undefined
      );
    };
  }, [services, requireSavedJob, jobId, kind, language, dueDate, includesNotes, reprintCount]);

  const reprint = (): void => setReprintCount((count) => count + 1);

  async function save(preview: DocumentPreview): Promise<GeneratedDocument> {
    const saving = saveDocument(services, preview);
    latestSaveRef.current = saving;
    try {
      return await saving;
    } catch (error) {
      if (error instanceof OutdatedPreviewError) reprint();
      throw error;
    }
  }

  return { state, reprint, save };
}
