import { useMemo, useState } from 'react';

import { useAction } from './useAction';
import { useJobDetailsGetter, useRecords } from './useRecords';
import { useServices } from './useServices';

import {
  getPendingIndexes,
  getReviewedText,
  type Decision,
  type Review,
} from '~/domain/spelling/review';
import type { SpellChecker } from '~/domain/spelling/spellChecker';
import { findUnknownWords } from '~/domain/spelling/unknownWords';
import { savePersonalWord, removePersonalWord } from '~/services/spellingService';

/** A decision puts the next word's buttons under the finger, so a double tap must not reach them. */
const DOUBLE_TAP_INTERVAL_MS = 300;

export type SpellingReviewOptions = {
  jobId: string;
  sourceText: string;
  spellChecker: SpellChecker;
  onChangeText(text: string): void;
};

type SpellingReview = {
  review: Review;
  pendingIndexes: number[];
  /** Undefined when no word is pending. */
  selectedIndex: number | undefined;
  selectWord(wordIndex: number): void;
  applyDecision(decision: Decision): void;
  undoDecision(): void;
};

export function useSpellingReview({
  jobId,
  sourceText,
  spellChecker,
  onChangeText,
}: SpellingReviewOptions): SpellingReview {
  const services = useServices();
  const getJobDetails = useJobDetailsGetter(jobId);
  const personalDictionary = useRecords((records) => records.personalDictionary);
  const [review, setReview] = useState<Review>(() => {
    const customer = getJobDetails().job.customerSnapshot;
    const unknownWords = findUnknownWords(sourceText, spellChecker, {
      personalDictionary,
      customer,
    });
    return { sourceText, unknownWords, decisions: [] };
  });
  const [cursorIndex, setCursorIndex] = useState(0);
  const pendingIndexes = useMemo(() => getPendingIndexes(review), [review]);

  function updateDecisions(decisions: Decision[], changedDecision: Decision): void {
    const updatedReview = { ...review, decisions };
    setReview(updatedReview);
    setCursorIndex(changedDecision.wordIndex);
    if (changedDecision.type === 'replace') onChangeText(getReviewedText(updatedReview));
  }

  const getWord = ({ wordIndex }: Decision): string => review.unknownWords[wordIndex]!.word;

  async function applyDecision(decision: Decision): Promise<void> {
    if (decision.type === 'add') await savePersonalWord(services, getWord(decision));
    updateDecisions([...review.decisions, decision], decision);
  }

  async function undoDecision(): Promise<void> {
    const decision = review.decisions.at(-1);
    if (!decision) return;
    if (decision.type === 'add') await removePersonalWord(services, getWord(decision));
    updateDecisions(review.decisions.slice(0, -1), decision);
  }

  // One action runs both, so that neither starts from a review that the other is changing.
  const { run } = useAction(async (changeReview: () => Promise<void>) => {
    await changeReview();
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  });

  return {
    review,
    pendingIndexes,
    selectedIndex: pendingIndexes.find((index) => index >= cursorIndex) ?? pendingIndexes[0],
    selectWord: setCursorIndex,
    applyDecision: (decision) => run(() => applyDecision(decision)),
    undoDecision: () => run(undoDecision),
  };
}
