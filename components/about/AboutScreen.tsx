import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { RowGroup } from '~/components/common/Card';
import { IconTile } from '~/components/common/IconTile';
import { ListRow } from '~/components/common/ListRow';
import { Screen } from '~/components/common/Screen';
import { ScreenBody } from '~/components/common/ScreenBody';
import { Section } from '~/components/common/Section';
import { CARD_RADIUS } from '~/constants/theme';
import { useLocalizer } from '~/hooks/useLocalizer';

const APP_ICON = require('~/assets/images/icon.png');
const APP_ICON_STYLE = { width: 72, height: 72, borderRadius: CARD_RADIUS };

const PRIVACY_TOPICS = [
  { key: 'local', icon: 'cellphone-lock' },
  { key: 'sharing', icon: 'share-variant-outline' },
  { key: 'assistant', icon: 'creation-outline' },
  { key: 'deviceBackup', icon: 'cloud-outline' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useLocalizer();
  const { name, version = '' } = Constants.expoConfig ?? {};
  return (
    <Screen title={t('about.title')}>
      <ScreenBody>
        <View className="items-center gap-1">
          <Image source={APP_ICON} accessibilityLabel={name} style={APP_ICON_STYLE} />
          <AppText variant="subtitle" className="pt-2">
            {name}
          </AppText>
          <AppText variant="label" color="textMuted" selectable>
            {t('about.version', { version })}
          </AppText>
          <AppText color="textSecondary" className="text-center">
            {t('about.tagline')}
          </AppText>
        </View>
        <Section title={t('about.privacy.title')}>
          <RowGroup>
            {PRIVACY_TOPICS.map(({ key, icon }) => (
              <View key={key} className="flex-row gap-3 py-3">
                <IconTile icon={icon} />
                <View className="flex-1 gap-0.5">
                  <AppText variant="medium">{t(`about.privacy.${key}.title`)}</AppText>
                  <AppText variant="label" color="textMuted">
                    {t(`about.privacy.${key}.message`)}
                  </AppText>
                </View>
              </View>
            ))}
          </RowGroup>
        </Section>
        <RowGroup>
          <ListRow
            icon="scale-balance"
            title={t('about.licenses.title')}
            onPress={() => router.navigate('/settings/licenses')}
          />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
