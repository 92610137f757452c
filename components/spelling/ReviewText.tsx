import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import {
  getSpans,
  splitIntoBlocks,
  type Review,
  type Span,
  type TextBlock,
} from '~/domain/spelling/review';

const LINE_HEIGHT = 32;
const PADDING = 16;

type Props = {
  review: Review;
  pendingIndexes: number[];
  selectedIndex: number | undefined;
  onSelectWord(wordIndex: number): void;
};

/** The read-only text. Underlines are solid and in the text's color, which both platforms draw. */
export function ReviewText({
  review,
  pendingIndexes,
  selectedIndex,
  onSelectWord,
}: Props): ReactNode {
  const { sourceText, unknownWords } = review;
  const listRef = useRef<FlashListRef<TextBlock>>(null);
  const blocks = useMemo(
    () => splitIntoBlocks(sourceText, unknownWords),
    [sourceText, unknownWords]
  );
  const pendingIndexSet = useMemo(() => new Set(pendingIndexes), [pendingIndexes]);

  useEffect(() => {
    if (selectedIndex === undefined) return;
    const index = blocks.findIndex(({ wordIndexes }) => wordIndexes.includes(selectedIndex));
    const { start, end } = blocks[index]!;
    // Aligning the same fraction of block and viewport shows the word even in a taller block.
    const viewPosition = (unknownWords[selectedIndex]!.start - start) / (end - start);
    // Keeps a word at either end of its block one line away from the viewport's edge.
    const viewOffset = (2 * viewPosition - 1) * LINE_HEIGHT;
    void listRef.current?.scrollToIndex({ index, viewPosition, viewOffset, animated: true });
  }, [blocks, unknownWords, selectedIndex]);

  function renderSpan({ text, wordIndex, isReplaced }: Span): ReactNode {
    if (isReplaced) {
      return (
        <Text key={wordIndex} className="font-semibold text-success">
          {text}
        </Text>
      );
    }
    if (wordIndex === undefined || !pendingIndexSet.has(wordIndex)) return text;
    const selectionClasses =
      wordIndex === selectedIndex ? 'bg-danger text-onStatus' : 'text-danger';
    return (
      <Text
        key={wordIndex}
        role="link"
        className={`underline ${selectionClasses}`}
        onPress={() => onSelectWord(wordIndex)}>
        {text}
      </Text>
    );
  }

  return (
    <View className="flex-1 overflow-hidden rounded-2xl bg-card">
      <FlashList
        ref={listRef}
        data={blocks}
        tabIndex={0}
        contentContainerStyle={{ padding: PADDING }}
        renderItem={({ item }) => (
          <AppText style={{ lineHeight: LINE_HEIGHT, minHeight: LINE_HEIGHT / 2 }}>
            {getSpans(review, item).map(renderSpan)}
          </AppText>
        )}
      />
    </View>
  );
}
