import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { PersonalWordSheet } from './PersonalWordSheet';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { RowGroup } from '~/components/common/Card';
import { EmptyState } from '~/components/common/EmptyState';
import { Footer } from '~/components/common/Footer';
import { ListRow } from '~/components/common/ListRow';
import { Screen } from '~/components/common/Screen';
import { ScreenBody } from '~/components/common/ScreenBody';
import { GUTTER } from '~/constants/theme';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useRecords } from '~/hooks/useRecords';

export function PersonalDictionaryScreen(): ReactNode {
  const { t } = useLocalizer();
  const words = useRecords((records) => records.personalDictionary);
  const sortedWords = useMemo(() => [...words].sort(new Intl.Collator('es').compare), [words]);
  const [editor, setEditor] = useState<{ storedWord?: string } | null>(null);

  const addButton = (
    <Button
      variant="primary"
      icon="plus"
      label={t('spelling.dictionary.addWord')}
      onPress={() => setEditor({})}
    />
  );

  return (
    <Screen
      title={t('spelling.dictionary.title')}
      subtitle={
        words.length > 0 ? t('spelling.dictionary.wordCount', { count: words.length }) : undefined
      }>
      {words.length === 0 ? (
        <ScreenBody>
          <EmptyState
            icon="book-open-outline"
            title={t('spelling.dictionary.emptyTitle')}
            message={t('spelling.dictionary.emptyMessage')}>
            {addButton}
          </EmptyState>
        </ScreenBody>
      ) : (
        <>
          <FlashList
            data={sortedWords}
            keyExtractor={(word) => word}
            contentContainerStyle={{ paddingHorizontal: GUTTER }}
            ListHeaderComponent={
              <AppText variant="label" color="textMuted" className="py-3">
                {t('spelling.dictionary.hint')}
              </AppText>
            }
            renderItem={({ item }) => (
              <View className="pb-2">
                <RowGroup>
                  <ListRow title={item} onPress={() => setEditor({ storedWord: item })} />
                </RowGroup>
              </View>
            )}
          />
          <Footer>{addButton}</Footer>
        </>
      )}
      {editor && <PersonalWordSheet {...editor} onClose={() => setEditor(null)} />}
    </Screen>
  );
}
