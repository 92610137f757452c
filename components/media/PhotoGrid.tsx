import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoTile } from './PhotoTile';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { EmptyCard } from '~/components/common/EmptyCard';
import { Section } from '~/components/common/Section';
import { GUTTER } from '~/constants/theme';
import { useAction } from '~/hooks/useAction';
import { useCompactLayout } from '~/hooks/useCompactLayout';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useJobDetails } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';
import { setAllPhotosIncluded } from '~/services/photoService';

const TILE_MARGIN = 4;
/** Showing only the latest photos keeps the buttons and the audio notes within reach. */
const COLLAPSED_ROW_COUNT = 3;

type Props = {
  jobId: string;
  /** Scrolls with the grid, below it. */
  children: ReactNode;
};

export function PhotoGrid({ jobId, children }: Props): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const photos = useJobDetails(jobId, (details) => details.photos);
  const [isExpanded, setIsExpanded] = useState(false);
  // On a narrow screen the checkbox would cover the center of a third-width tile.
  const columnCount = useCompactLayout() ? 2 : 3;
  const collapsedCount = COLLAPSED_ROW_COUNT * columnCount;

  const totalCount = photos.length;
  const firstIndex = isExpanded ? 0 : Math.max(0, totalCount - collapsedCount);
  const includedCount = photos.filter((photo) => photo.includeInReport).length;
  const areAllIncluded = includedCount === totalCount;
  const toggleAll = useAction(() => setAllPhotosIncluded(services, jobId, !areAllIncluded));

  const emptyHeader = (
    <Section title={t('media.photos.title')}>
      <EmptyCard
        icon="camera-outline"
        title={t('media.photos.emptyTitle')}
        message={t('media.photos.emptyMessage')}
      />
    </Section>
  );

  const header = (
    <Section
      title={t('media.photos.title')}
      action={
        <AppText variant="label" color="textMuted" isTabular accessibilityLiveRegion="polite">
          {t('media.photos.includedCount', { includedCount, totalCount })}
        </AppText>
      }>
      <View className="-mt-3 flex-row flex-wrap items-center justify-between gap-x-3">
        {totalCount > collapsedCount ? (
          <Button
            variant="text"
            isSmall
            label={
              isExpanded
                ? t('media.photos.showLatest')
                : t('media.photos.showAll', { count: totalCount })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        ) : (
          <AppText variant="label" color="textMuted">
            {t('media.photos.selectionHint')}
          </AppText>
        )}
        <Button
          variant="text"
          isSmall
          label={t(areAllIncluded ? 'media.photos.selectNone' : 'media.photos.selectAll')}
          onPress={toggleAll.run}
        />
      </View>
    </Section>
  );

  return (
    <FlashList
      data={photos.slice(firstIndex)}
      numColumns={columnCount}
      keyExtractor={(photo) => photo.id}
      renderItem={({ item, index }) => (
        <View style={{ padding: TILE_MARGIN }}>
          <PhotoTile photo={item} number={firstIndex + index + 1} />
        </View>
      )}
      // Expanding inserts photos above the visible ones, and the header has to stay in view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER - TILE_MARGIN, paddingBottom: GUTTER }}
      ListHeaderComponent={
        <View style={{ paddingHorizontal: TILE_MARGIN }}>
          {totalCount > 0 ? header : emptyHeader}
        </View>
      }
      ListFooterComponent={
        <View className="gap-3 pt-2.5" style={{ paddingHorizontal: TILE_MARGIN }}>
          {children}
        </View>
      }
    />
  );
}
