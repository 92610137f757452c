import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import PdfPages from './PdfPages';
import { PrintingState } from './PrintingState';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { EmptyState } from '~/components/common/EmptyState';
import { IconButton } from '~/components/common/IconButton';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useServices } from '~/hooks/useServices';

const MIN_ZOOM = 1;
const MAX_ZOOM = 3;
const ZOOM_STEP = 0.5;

type Props = {
  pdfUri: string | null;
  /** Shown while `pdfUri` is null. */
  children?: ReactNode;
};

type PagePosition = { pdfUri: string | null; pageNumber: number; pageCount: number };

export function PdfViewer({ pdfUri, children }: Props): ReactNode {
  const { t } = useLocalizer();
  const { fileSystem } = useServices();
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [position, setPosition] = useState<PagePosition | null>(null);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasFailed = pdfUri !== null && failedUri === pdfUri;
  const isShown = pdfUri !== null && position?.pdfUri === pdfUri && !hasFailed;

  function renderCover(): ReactNode {
    if (pdfUri === null) return children;
    if (!hasFailed) return <PrintingState label={t('documents.viewer.opening')} />;
    return (
      <EmptyState
        icon="file-alert-outline"
        title={t('documents.viewer.failedTitle')}
        message={t('documents.viewer.failedMessage')}>
        <Button label={t('common.actions.retry')} onPress={() => setFailedUri(null)} />
      </EmptyState>
    );
  }

  return (
    <View className="flex-1 overflow-hidden border-b border-divider bg-fill">
      <View className="flex-1" collapsable={false} aria-hidden={!isShown}>
        <PdfPages
          pdfUri={hasFailed ? null : pdfUri}
          zoom={zoom}
          label={t('documents.viewer.label')}
          pageLabel={t('documents.viewer.page')}
          readBase64={(uri) => fileSystem.readBase64(uri)}
          onPageChange={async (pageNumber, pageCount) =>
            setPosition({ pdfUri, pageNumber, pageCount })
          }
          onError={async () => setFailedUri(pdfUri)}
          dom={{ style: { flex: 1 }, bounces: false, contentInsetAdjustmentBehavior: 'never' }}
        />
      </View>
      {isShown ? (
        <View className="absolute bottom-3 flex-row items-center self-center rounded-full border border-divider bg-background">
          <IconButton
            icon="magnify-minus-outline"
            label={t('documents.viewer.zoomOut')}
            disabled={zoom <= MIN_ZOOM}
            onPress={() => setZoom(zoom - ZOOM_STEP)}
          />
          <AppText variant="labelStrong" color="textSecondary" isTabular className="px-1">
            {t('documents.viewer.position', {
              pageNumber: position.pageNumber,
              pageCount: position.pageCount,
            })}
          </AppText>
          <IconButton
            icon="magnify-plus-outline"
            label={t('documents.viewer.zoomIn')}
            disabled={zoom >= MAX_ZOOM}
            onPress={() => setZoom(zoom + ZOOM_STEP)}
          />
        </View>
      ) : (
        <ScrollView className="absolute inset-0 bg-background" contentContainerClassName="grow p-3">
          {renderCover()}
        </ScrollView>
      )}
    </View>
  );
}
