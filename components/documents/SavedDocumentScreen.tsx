import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AttachAudioChoice } from './AttachAudioChoice';
import { OptionsPanel } from './OptionsPanel';
import { PdfViewer } from './PdfViewer';

import { Banner } from '~/components/common/Banner';
import { Button } from '~/components/common/Button';
import { Footer } from '~/components/common/Footer';
import { NotFoundScreen } from '~/components/common/NotFoundScreen';
import { Screen } from '~/components/common/Screen';
import { getDocumentTitle } from '~/domain/documentNumber';
import { listRevisions } from '~/domain/documentRules';
import { useAction } from '~/hooks/useAction';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useJobDetails } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';
import { shareDocument } from '~/services/documentShareService';

type Props = { jobId: string; documentId: string };

export function SavedDocumentScreen({ jobId, documentId }: Props): ReactNode {
  const { t, formatDateTime } = useLocalizer();
  const services = useServices();
  const revision = useJobDetails(jobId, ({ documents }) =>
    listRevisions(documents).find(({ document }) => document.id === documentId)
  );
  const [attachesAudio, setAttachesAudio] = useState(false);
  const shareAction = useAction(async () => {
    if (revision) await shareDocument(services, revision.document, { attachesAudio });
  });
  if (!revision) return <NotFoundScreen />;

  const { document, isLatest } = revision;
  return (
    <Screen title={getDocumentTitle(t, document)} subtitle={formatDateTime(document.createdAt)}>
      <PdfViewer pdfUri={services.repository.getFileUri(document.filePath)} />
      <OptionsPanel>
        {!isLatest && (
          <View className="py-3">
            <Banner tone="info" icon="history" text={t('documents.saved.replacedNotice')} />
          </View>
        )}
        {document.kind === 'report' && (
          <AttachAudioChoice jobId={jobId} isChecked={attachesAudio} onChange={setAttachesAudio} />
        )}
      </OptionsPanel>
      <Footer>
        <Button
          variant="primary"
          icon="share-variant-outline"
          label={t('common.actions.share')}
          isPending={shareAction.isPending}
          onPress={shareAction.run}
        />
      </Footer>
    </Screen>
  );
}
