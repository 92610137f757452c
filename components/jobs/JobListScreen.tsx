import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { JobListEmptyState } from './JobListEmptyState';
import { JobRow } from './JobRow';
import { NewJobSheet } from './NewJobSheet';

import { BackupReminder } from '~/components/backup/BackupReminder';
import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { EmptyState } from '~/components/common/EmptyState';
import { IconButton } from '~/components/common/IconButton';
import { TabScreen } from '~/components/common/Screen';
import { SearchField } from '~/components/common/SearchField';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import { SkeletonCards } from '~/components/common/SkeletonCards';
import { ReceivablesCard } from '~/components/payments/ReceivablesCard';
import { GUTTER } from '~/constants/theme';
import { useCompactLayout } from '~/hooks/useCompactLayout';
import { useJobListState } from '~/hooks/useJobListState';
import { useJobSearch } from '~/hooks/useJobSearch';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePagedItems } from '~/hooks/usePagedItems';
import { useFocusedJobs } from '~/hooks/useRecords';
import { type Job, type JobStatus, jobStatusSchema } from '~/types/job';

/** A status in the list is the heading of the search results that follow it. */
type ListItem = Job | JobStatus;

const LIST_PADDING = { paddingHorizontal: GUTTER, paddingBottom: GUTTER };

function addStatusHeadings(matches: Job[]): ListItem[] {
  return jobStatusSchema.options.flatMap((status) => {
    const jobs = matches.filter((job) => job.status === status);
    return jobs.length > 0 ? [status, ...jobs] : [];
  });
}

export function JobListScreen(): ReactNode {
  const { t } = useLocalizer();
  const isCompact = useCompactLayout();
  const jobs = useFocusedJobs();
  const { groups, segment, query, selectSegment, setQuery } = useJobListState(jobs);
  const [isNewJobOpen, setIsNewJobOpen] = useState(false);

  const activatedJobs = useMemo(() => [...groups.active, ...groups.completed], [groups]);
  const searchedJobs = segment === 'draft' ? groups.draft : activatedJobs;
  const { matches, isSearching } = useJobSearch(searchedJobs, query);
  const hasQuery = query.trim() !== '' && searchedJobs.length > 0;
  const items = useMemo(
    () => (hasQuery ? addStatusHeadings(matches) : groups[segment]),
    [hasQuery, matches, groups, segment]
  );

  const { loadedItems, loadMoreItems } = usePagedItems(items);

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => (
      <View className="pt-3">
        {typeof item === 'string' ? (
          <AppText role="heading" variant="label" color="textMuted">
            {t(`jobs.segments.${item}`)}
          </AppText>
        ) : (
          <JobRow job={item} />
        )}
      </View>
    ),
    [t]
  );

  function renderEmptyState(): ReactNode {
    if (!hasQuery)
      return (
        <JobListEmptyState
          segment={segment}
          hasJobs={jobs.length > 0}
          onChooseTemplate={() => setIsNewJobOpen(true)}
        />
      );
    if (isSearching)
      return (
        <View className="pt-3">
          <SkeletonCards />
        </View>
      );
    return (
      <EmptyState
        icon="magnify"
        title={t('jobs.noResults.title')}
        message={t('jobs.noResults.message')}>
        <Button label={t('jobs.noResults.action')} onPress={() => setQuery('')} />
      </EmptyState>
    );
  }

  return (
    <TabScreen
      title={t('common.tabs.jobs')}
      actions={
        <IconButton
          variant="primary"
          icon="plus"
          label={t('jobs.addJob')}
          onPress={() => setIsNewJobOpen(true)}
        />
      }>
      <FlashList
        data={loadedItems}
        onEndReached={loadMoreItems}
        onEndReachedThreshold={4}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        contentContainerStyle={LIST_PADDING}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={<>{renderEmptyState()}</>}
        ListHeaderComponent={
          <View className="gap-3">
            {/* The results need this room above the keyboard. */}
            {!hasQuery && <ReceivablesCard />}
            {!hasQuery && <BackupReminder />}
            <SegmentedControl
              label={t('jobs.segments.label')}
              segments={jobStatusSchema.options.map((value) => ({
                value,
                label: t(`jobs.segments.${value}`),
                count: jobs.length > 0 ? groups[value].length : undefined,
              }))}
              value={segment}
              onChange={selectSegment}
            />
            {searchedJobs.length > 0 && (
              <SearchField
                label={t(isCompact ? 'jobs.searchShort' : 'jobs.search')}
                value={query}
                onChangeText={setQuery}
              />
            )}
          </View>
        }
      />
      {isNewJobOpen && <NewJobSheet onClose={() => setIsNewJobOpen(false)} />}
    </TabScreen>
  );
}
