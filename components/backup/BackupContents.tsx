import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { IconTile } from '~/components/common/IconTile';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { BackupManifest } from '~/services/backup/manifest';

const COUNT_NAMES = ['jobs', 'customers', 'documents', 'photos', 'audioClips'] as const;

export function BackupContents({ manifest }: { manifest: BackupManifest }): ReactNode {
  const { t, formatDateTime, formatCount, formatByteCount } = useLocalizer();
  const figures = [
    ...COUNT_NAMES.map((name) => ({
      label: t(`backup.restore.${name}`),
      value: formatCount(manifest.counts[name]),
    })),
    { label: t('backup.restore.size'), value: formatByteCount(manifest.byteCount) },
  ];

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon="archive-outline" />
        <View className="flex-1">
          <AppText variant="strong">{manifest.profile.name}</AppText>
          <AppText variant="label" color="textMuted">
            {formatDateTime(manifest.createdAt)}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-y-2">
        {figures.map(({ label, value }) => (
          <View key={label} accessible className="w-1/3 pr-1">
            <AppText variant="strong" isTabular maxFontSizeMultiplier={1.3}>
              {value}
            </AppText>
            <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
