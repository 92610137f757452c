import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { StorageRow } from './StorageRow';

import { AppText } from '~/components/common/AppText';
import { RowGroup } from '~/components/common/Card';
import { Icon } from '~/components/common/Icon';
import { ListRow } from '~/components/common/ListRow';
import { TabScreen } from '~/components/common/Screen';
import { Section } from '~/components/common/Section';
import { Touchable } from '~/components/common/Touchable';
import { BusinessAvatar } from '~/components/profile/BusinessAvatar';
import { getNextDocumentNumber } from '~/domain/documentNumber';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePreference } from '~/hooks/usePreferences';
import { useProfile, useRecords } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';
import { getLogoUri } from '~/services/businessProfileService';

export function SettingsMenu(): ReactNode {
  const { t, language, formatDate } = useLocalizer();
  const services = useServices();
  const profile = useProfile();
  const templateCount = useRecords((records) => records.templates.length);
  const wordCount = useRecords((records) => records.personalDictionary.length);
  const themeMode = usePreference('themeMode');
  const assistantEnabled = usePreference('assistantEnabled');
  const lastBackupAt = usePreference('lastBackupAt');

  return (
    <TabScreen title={t('common.tabs.settings')}>
      <ScrollView contentContainerClassName="gap-4 px-5 pb-5">
        <Touchable
          label={`${t('profile.title')}, ${profile.name}`}
          onPress={() => router.navigate('/settings/profile')}
          className="flex-row items-center gap-3 rounded-2xl bg-accentTint p-4">
          <BusinessAvatar name={profile.name} logoUri={getLogoUri(services, profile)} />
          <View className="flex-1">
            <AppText variant="heading" numberOfLines={2}>
              {profile.name}
            </AppText>
            <AppText variant="label" color="textMuted" numberOfLines={2}>
              {profile.tradeLine || t('profile.title')}
            </AppText>
          </View>
          <Icon name="chevron-right" color="accentText" />
        </Touchable>
        <Section isQuiet title={t('settings.work')}>
          <RowGroup>
            <ListRow
              icon="text-box-multiple-outline"
              title={t('settings.templates')}
              value={String(templateCount)}
              onPress={() => router.navigate('/templates')}
            />
            <ListRow
              icon="pound"
              title={t('settings.documents')}
              value={getNextDocumentNumber(profile, 'invoice')}
              onPress={() => router.navigate('/settings/documents')}
            />
            <ListRow
              icon="creation-outline"
              title={t('settings.assistant')}
              value={t(assistantEnabled ? 'settings.on' : 'settings.off')}
              onPress={() => router.navigate('/settings/assistant')}
            />
            <ListRow
              icon="spellcheck"
              title={t('spelling.dictionary.title')}
              value={wordCount > 0 ? String(wordCount) : undefined}
              onPress={() => router.navigate('/settings/dictionary')}
            />
          </RowGroup>
        </Section>
        <Section isQuiet title={t('settings.phone')}>
          <RowGroup>
            <ListRow
              icon="translate"
              title={t('settings.language')}
              value={t(`common.languages.${language}`)}
              onPress={() => router.navigate('/settings/language')}
            />
            <ListRow
              icon="theme-light-dark"
              title={t('settings.theme')}
              value={t(`settings.themeModes.${themeMode}`)}
              onPress={() => router.navigate('/settings/theme')}
            />
            <StorageRow />
            <ListRow
              icon="archive-arrow-up-outline"
              title={t('settings.backup')}
              value={lastBackupAt ? formatDate(lastBackupAt) : undefined}
              onPress={() => router.navigate('/settings/backup')}
            />
            <ListRow
              icon="information-outline"
              title={t('settings.about')}
              onPress={() => router.navigate('/settings/about')}
            />
          </RowGroup>
        </Section>
      </ScrollView>
    </TabScreen>
  );
}
