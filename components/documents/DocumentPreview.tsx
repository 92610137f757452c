import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AttachAudioChoice } from './AttachAudioChoice';
import { DueDateButton } from './DueDateButton';
import { OptionsPanel } from './OptionsPanel';
import { PdfViewer } from './PdfViewer';
import { PreviewWarnings } from './PreviewWarnings';
import { PrintingState } from './PrintingState';

import { Button } from '~/components/common/Button';
import { ButtonPair } from '~/components/common/ButtonPair';
import { ChoiceRow } from '~/components/common/ChoiceRow';
import { ErrorState } from '~/components/common/ErrorState';
import { Footer } from '~/components/common/Footer';
import { LanguageToggle } from '~/components/common/LanguageToggle';
import { getDocumentIdentity, type DocumentOptions } from '~/domain/documentContent';
import { getDocumentTitle } from '~/domain/documentNumber';
import { canPrintNotes } from '~/domain/documentRules';
import { useAction } from '~/hooks/useAction';
import { useDocumentPreview } from '~/hooks/useDocumentPreview';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNotice } from '~/hooks/useNotice';
import { useJobDetails, useProfile } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';
import { findSavedDocument, setIncludeNotesInReport } from '~/services/documentService';
import { shareDocument } from '~/services/documentShareService';
import type { DocumentKind } from '~/types/generatedDocument';
import { toCalendarDate } from '~/utils/calendarDate';

export function DocumentPreview({ jobId, kind }: { jobId: string; kind: DocumentKind }): ReactNode {
  const { t, language } = useLocalizer();
  const services = useServices();
  const { showSuccess } = useNotice();
  const profile = useProfile();
  const details = useJobDetails(jobId, (jobDetails) => jobDetails);
  const [options, setOptions] = useState<DocumentOptions>({ kind, language });
  const [attachesAudio, setAttachesAudio] = useState(false);
  const { state, reprint, save } = useDocumentPreview(jobId, options);

  const preview = state.status === 'ready' ? state.preview : null;
  const isSaved = preview !== null && findSavedDocument(details, preview) !== undefined;
  const { issueDate, dueDate } =
    preview?.content ??
    getDocumentIdentity(details, profile, options, toCalendarDate(services.getCurrentTime()));

  const saveAction = useAction(async () => {
    if (!preview) return;
    const document = await save(preview);
    showSuccess(t('documents.preview.savedNotice', { title: getDocumentTitle(t, document) }));
  });
  const shareAction = useAction(async () => {
    if (preview) await shareDocument(services, await save(preview), { attachesAudio });
  });
  const notesAction = useAction((includesNotes: boolean) =>
    setIncludeNotesInReport(services, jobId, includesNotes)
  );

  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-4 border-b border-divider px-5">
        <LanguageToggle
          language={options.language}
          onChange={(nextLanguage) => setOptions({ ...options, language: nextLanguage })}
        />
        {kind !== 'report' && (
          <DueDateButton
            kind={kind}
            issueDate={issueDate}
            dueDate={dueDate}
            onChange={(nextDueDate) => setOptions({ ...options, dueDate: nextDueDate })}
          />
        )}
      </View>
      <PdfViewer pdfUri={preview?.pdfUri ?? null}>
        {state.status === 'printing' && (
          <PrintingState label={t('documents.preview.printing')} progress={state.progress} />
        )}
        {state.status === 'failed' && (
          <ErrorState title={t('documents.preview.failed')} error={state.error} onRetry={reprint} />
        )}
      </PdfViewer>
      <OptionsPanel>
        <PreviewWarnings jobId={jobId} kind={kind} />
        {canPrintNotes(details, kind) && (
          <ChoiceRow
            type="checkbox"
            label={t('documents.notes.include')}
            isChecked={details.job.includeNotesInReport === true}
            onChange={notesAction.run}
          />
        )}
        {kind === 'report' && (
          <AttachAudioChoice jobId={jobId} isChecked={attachesAudio} onChange={setAttachesAudio} />
        )}
      </OptionsPanel>
      <Footer>
        <ButtonPair>
          <Button
            label={isSaved ? t('documents.preview.saved') : t('common.actions.save')}
            icon={isSaved ? 'check' : undefined}
            disabled={!preview || isSaved}
            isPending={saveAction.isPending}
            onPress={saveAction.run}
          />
          <Button
            variant="primary"
            icon="share-variant-outline"
            label={t('common.actions.share')}
            disabled={!preview}
            isPending={shareAction.isPending}
            onPress={shareAction.run}
          />
        </ButtonPair>
      </Footer>
    </>
  );
}
