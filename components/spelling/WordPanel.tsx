import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { IconButton } from '~/components/common/IconButton';
import type { Decision } from '~/domain/spelling/review';
import type { SpellChecker } from '~/domain/spelling/spellChecker';
import { useLocalizer } from '~/hooks/useLocalizer';

type Props = {
  word: string;
  wordIndex: number;
  spellChecker: SpellChecker;
  hasOtherWords: boolean;
  onMove(step: 1 | -1): void;
  onDecide(decision: Decision): void;
};

/** The selected word and what can be done with it. The arrows are a larger target than a word. */
export function WordPanel({
  word,
  wordIndex,
  spellChecker,
  hasOtherWords,
  onMove,
  onDecide,
}: Props): ReactNode {
  const { t } = useLocalizer();
  const suggestions = useMemo(() => spellChecker.getSuggestions(word), [spellChecker, word]);

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <AppText
          role="heading"
          accessibilityLiveRegion="polite"
          variant="subtitle"
          numberOfLines={1}
          className="flex-1">
          {word}
        </AppText>
        <IconButton
          icon="chevron-left"
          label={t('spelling.previousWord')}
          disabled={!hasOtherWords}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('spelling.nextWord')}
          disabled={!hasOtherWords}
          onPress={() => onMove(1)}
        />
      </View>
      <View className="min-h-[112px] flex-row flex-wrap content-start gap-2">
        {suggestions.map((replacement, index) => (
          <Button
            key={replacement}
            variant={index === 0 ? 'primary' : 'secondary'}
            label={replacement}
            accessibilityLabel={t('spelling.replaceWith', { word: replacement })}
            className={index === 0 ? 'w-full' : 'max-w-full grow'}
            onPress={() => onDecide({ type: 'replace', wordIndex, replacement })}
          />
        ))}
        {suggestions.length === 0 && (
          <AppText color="textMuted" className="shrink">
            {t('spelling.noSuggestions')}
          </AppText>
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-divider pt-1">
        <Button
          variant="text"
          isSmall
          icon="eye-off-outline"
          label={t('spelling.ignore')}
          onPress={() => onDecide({ type: 'ignore', wordIndex })}
        />
        <Button
          variant="text"
          isSmall
          icon="book-plus-outline"
          label={t('spelling.addToDictionary')}
          onPress={() => onDecide({ type: 'add', wordIndex })}
        />
      </View>
    </View>
  );
}
