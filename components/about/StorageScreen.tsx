import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Banner } from '~/components/common/Banner';
import { Card, RowGroup } from '~/components/common/Card';
import { ErrorState } from '~/components/common/ErrorState';
import type { IconName } from '~/components/common/Icon';
import { ListRow } from '~/components/common/ListRow';
import { Progress } from '~/components/common/Progress';
import { Screen } from '~/components/common/Screen';
import { ScreenBody } from '~/components/common/ScreenBody';
import { SkeletonCards } from '~/components/common/SkeletonCards';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useStorageUsage } from '~/hooks/useStorageUsage';
import {
  type MeasurementProgress,
  STORAGE_KINDS,
  type StorageKind,
  type StorageUsage,
} from '~/services/storageUsageService';

const LOW_FREE_BYTE_COUNT = 200_000_000;

const KIND_STYLES: Record<StorageKind, { icon: IconName; colorClass: string }> = {
  photos: { icon: 'image-outline', colorClass: 'bg-accent' },
  audio: { icon: 'microphone-outline', colorClass: 'bg-info' },
  documents: { icon: 'file-document-outline', colorClass: 'bg-success' },
  records: { icon: 'clipboard-text-outline', colorClass: 'bg-outline' },
};

function UsageBreakdown({ usage }: { usage: StorageUsage }): ReactNode {
  const { t, formatByteCount } = useLocalizer();
  const { byteCounts, totalByteCount, freeByteCount } = usage;
  return (
    <>
      {freeByteCount !== null && freeByteCount < LOW_FREE_BYTE_COUNT && (
        <Banner tone="warning" text={t('about.storage.low')} />
      )}
      <Card isTinted accessible tabIndex={0}>
        <View>
          <AppText variant="label" color="textMuted">
            {t('about.storage.used')}
          </AppText>
          <AppText variant="title" isTabular>
            {formatByteCount(totalByteCount)}
          </AppText>
        </View>
        <View aria-hidden className="h-3 flex-row gap-0.5 overflow-hidden rounded-full">
          {STORAGE_KINDS.filter((kind) => byteCounts[kind] > 0).map((kind) => (
            <View
              key={kind}
              className={`min-w-1 ${KIND_STYLES[kind].colorClass}`}
              style={{ flexGrow: byteCounts[kind] }}
            />
          ))}
        </View>
      </Card>
      <RowGroup>
        {STORAGE_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={KIND_STYLES[kind].icon}
            title={t(`about.storage.kinds.${kind}`)}
            value={formatByteCount(byteCounts[kind])}
            trailing={<View className={`h-3 w-3 rounded-full ${KIND_STYLES[kind].colorClass}`} />}
          />
        ))}
      </RowGroup>
      {freeByteCount !== null && (
        <RowGroup>
          <ListRow
            icon="cellphone"
            title={t('about.storage.free')}
            value={formatByteCount(freeByteCount)}
          />
        </RowGroup>
      )}
      <AppText variant="label" color="textMuted">
        {t('about.storage.hint')}
      </AppText>
    </>
  );
}

function UsageSkeleton({ progress }: { progress?: MeasurementProgress }): ReactNode {
  const { t, formatCount } = useLocalizer();
  return (
    <>
      {progress && (
        <Progress
          label={t('about.storage.progress', {
            measured: formatCount(progress.measuredJobCount),
            total: formatCount(progress.jobCount),
          })}
          fraction={progress.measuredJobCount / progress.jobCount}
        />
      )}
      <SkeletonCards />
    </>
  );
}

export function StorageScreen(): ReactNode {
  const { t } = useLocalizer();
  const state = useStorageUsage();
  return (
    <Screen title={t('about.storage.title')}>
      <ScreenBody>
        {state.status === 'measuring' && <UsageSkeleton progress={state.progress} />}
        {state.status === 'ready' && <UsageBreakdown usage={state.usage} />}
        {state.status === 'failed' && (
          <ErrorState
            title={t('about.storage.failedTitle')}
            error={state.error}
            onRetry={state.retry}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
