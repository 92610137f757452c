import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { ExportSheet } from './ExportSheet';
import { RestoreOverlays } from './RestoreOverlays';
import { TaskDialog } from './TaskDialog';

import { AppText } from '~/components/common/AppText';
import { Banner } from '~/components/common/Banner';
import { Button } from '~/components/common/Button';
import { Card, RowGroup } from '~/components/common/Card';
import { ChoiceRow } from '~/components/common/ChoiceRow';
import { Icon } from '~/components/common/Icon';
import { ListRow } from '~/components/common/ListRow';
import { Screen } from '~/components/common/Screen';
import { ScreenBody } from '~/components/common/ScreenBody';
import { Section } from '~/components/common/Section';
import { useBackup } from '~/hooks/useBackup';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePreference } from '~/hooks/usePreferences';
import { useRestore } from '~/hooks/useRestore';
import { useStorageUsage } from '~/hooks/useStorageUsage';
import { estimateBackupSize } from '~/services/backup/backupService';

function LastBackupCard(): ReactNode {
  const { t, formatDate } = useLocalizer();
  const lastBackupAt = usePreference('lastBackupAt');
  return (
    <Card isTinted>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="label" color="textSecondary">
            {t('backup.status.label')}
          </AppText>
          <AppText variant="subtitle">
            {lastBackupAt ? formatDate(lastBackupAt) : t('backup.status.never')}
          </AppText>
        </View>
        <Icon
          name={lastBackupAt ? 'shield-check-outline' : 'shield-alert-outline'}
          color="accentText"
          size={32}
        />
      </View>
      <AppText variant="label" color="textSecondary">
        {t(lastBackupAt ? 'backup.status.savedMessage' : 'backup.status.message')}
      </AppText>
    </Card>
  );
}

export function BackupScreen(): ReactNode {
  const { t, formatByteCount } = useLocalizer();
  const storage = useStorageUsage();
  const { create, shareAgain, runningTask, unsavedFile } = useBackup();
  const restore = useRestore(() => router.dismissTo('/'));
  const [includesMedia, setIncludesMedia] = useState(true);
  const [isExportOpen, setIsExportOpen] = useState(false);

  function getSizeLabel(withMedia: boolean): string {
    if (storage.status === 'measuring') return t('backup.create.measuring');
    if (storage.status === 'failed') return t('backup.create.sizeUnknown');
    return t('backup.create.size', {
      size: formatByteCount(estimateBackupSize(storage.usage, withMedia)),
    });
  }

  return (
    <Screen title={t('backup.title')}>
      <ScreenBody
        footer={
          <Button
            variant="primary"
            icon="archive-arrow-up-outline"
            label={t('backup.create.action')}
            disabled={create.isPending}
            onPress={() => create.run(includesMedia)}
          />
        }>
        {unsavedFile && !create.isPending && (
          <Banner
            tone="warning"
            text={t('backup.create.unsaved', { size: formatByteCount(unsavedFile.byteCount) })}>
            <Button
              variant="text"
              isSmall
              label={t('backup.create.shareAgain')}
              onPress={() => shareAgain.run(unsavedFile)}
            />
          </Banner>
        )}
        <LastBackupCard />

        <Section isQuiet title={t('backup.create.section')}>
          <View role="radiogroup" aria-label={t('backup.create.section')}>
            <RowGroup>
              {[true, false].map((withMedia) => (
                <ChoiceRow
                  key={String(withMedia)}
                  type="radio"
                  label={t(withMedia ? 'backup.create.full' : 'backup.create.withoutMedia')}
                  description={getSizeLabel(withMedia)}
                  isChecked={withMedia === includesMedia}
                  onChange={() => setIncludesMedia(withMedia)}
                />
              ))}
            </RowGroup>
          </View>
          <AppText variant="caption" color="textMuted">
            {t('backup.create.privacy')}
          </AppText>
        </Section>

        <Section isQuiet title={t('backup.moreSection')}>
          <RowGroup>
            <ListRow
              icon="backup-restore"
              title={t('backup.restore.title')}
              subtitle={t('backup.restore.subtitle')}
              trailing={restore.isPending ? <ActivityIndicator size={20} aria-hidden /> : undefined}
              onPress={restore.chooseFile}
            />
            <ListRow
              icon="file-table-outline"
              title={t('backup.export.title')}
              subtitle={t('backup.export.subtitle')}
              onPress={() => setIsExportOpen(true)}
            />
          </RowGroup>
        </Section>
      </ScreenBody>

      {runningTask && <TaskDialog title={t('backup.create.progressTitle')} task={runningTask} />}
      {isExportOpen && <ExportSheet onClose={() => setIsExportOpen(false)} />}
      <RestoreOverlays restore={restore} />
    </Screen>
  );
}
