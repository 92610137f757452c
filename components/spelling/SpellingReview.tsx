import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ReviewText } from './ReviewText';
import { WordPanel } from './WordPanel';

import { AppText } from '~/components/common/AppText';
import { Banner } from '~/components/common/Banner';
import { Button } from '~/components/common/Button';
import { useLocalizer } from '~/hooks/useLocalizer';
import { type SpellingReviewOptions, useSpellingReview } from '~/hooks/useSpellingReview';

type Props = SpellingReviewOptions & { onClose(): void };

export function SpellingReview({ onClose, ...options }: Props): ReactNode {
  const { t } = useLocalizer();
  const { review, pendingIndexes, selectedIndex, selectWord, applyDecision, undoDecision } =
    useSpellingReview(options);

  function moveSelection(wordIndex: number, step: number): void {
    const position = (pendingIndexes.indexOf(wordIndex) + step) % pendingIndexes.length;
    selectWord(pendingIndexes.at(position)!);
  }

  return (
    <View className="flex-1">
      <View className="flex-row items-center gap-3">
        <AppText
          accessibilityLiveRegion="polite"
          variant="label"
          color="textMuted"
          isTabular
          className="flex-1">
          {pendingIndexes.length > 0
            ? t('spelling.pendingCount', { count: pendingIndexes.length })
            : t('spelling.nonePending')}
        </AppText>
        <Button
          variant="text"
          isSmall
          icon="undo"
          label={t('spelling.undo')}
          disabled={review.decisions.length === 0}
          onPress={undoDecision}
        />
      </View>
      <ReviewText
        review={review}
        pendingIndexes={pendingIndexes}
        selectedIndex={selectedIndex}
        onSelectWord={selectWord}
      />
      <ScrollView className="max-h-[68%] shrink-0 grow-0" contentContainerClassName="gap-3 py-3">
        {selectedIndex === undefined ? (
          <>
            <Banner tone="success" text={t('spelling.finished')} />
            <Button variant="primary" label={t('common.actions.done')} onPress={onClose} />
          </>
        ) : (
          <WordPanel
            word={review.unknownWords[selectedIndex]!.word}
            wordIndex={selectedIndex}
            spellChecker={options.spellChecker}
            hasOtherWords={pendingIndexes.length > 1}
            onMove={(step) => moveSelection(selectedIndex, step)}
            onDecide={applyDecision}
          />
        )}
      </ScrollView>
    </View>
  );
}
