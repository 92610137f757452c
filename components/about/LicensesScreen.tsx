import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import licenses from '~/assets/licenses.json';
import { AppText } from '~/components/common/AppText';
import { ListRow } from '~/components/common/ListRow';
import { Screen } from '~/components/common/Screen';
import { Sheet } from '~/components/common/Sheet';
import { GUTTER } from '~/constants/theme';
import { useLocalizer } from '~/hooks/useLocalizer';

type LicenseEntry = (typeof licenses.entries)[number];

export function LicensesScreen(): ReactNode {
  const { t } = useLocalizer();
  const { bottom } = useSafeAreaInsets();
  const [openEntry, setOpenEntry] = useState<LicenseEntry | null>(null);
  return (
    <Screen title={t('about.licenses.title')}>
      <FlashList
        data={licenses.entries}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ListRow title={item.name} subtitle={item.license} onPress={() => setOpenEntry(item)} />
        )}
        ListHeaderComponent={
          <AppText color="textMuted" className="py-3">
            {t('about.licenses.intro')}
          </AppText>
        }
        ItemSeparatorComponent={() => <Divider bold />}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottom }}
      />
      {openEntry && (
        <Sheet title={openEntry.name} onClose={() => setOpenEntry(null)}>
          <AppText variant="label" color="textSecondary" selectable tabIndex={0}>
            {licenses.texts[openEntry.textIndex] ||
              t('about.licenses.noText', { license: openEntry.license })}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}
