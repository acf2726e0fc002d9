import { useMemo, useState } from 'react';

import type { RankingView, WordFilters } from '@/lib/nutrition/ranking/rankingView';

import { useDebouncedValue } from './useDebouncedValue';

const PREVIEW_DEBOUNCE_MS = 150;

interface WordFilterDraft {
  words: WordFilters;
  /** The view with `words`, once typing has paused. */
  previewView: RankingView;
  editWords: (changes: Partial<WordFilters>) => void;
  commitWords: () => void;
  discardWords: () => void;
}

/** Keeps typed words out of `view` until they are committed, since each change of it is stored. */
export function useWordFilterDraft(
  view: RankingView,
  onCommit: (changes: Partial<WordFilters>) => void
): WordFilterDraft {
  const [edits, setEdits] = useState<Partial<WordFilters> | null>(null);
  const debouncedEdits = useDebouncedValue(edits, PREVIEW_DEBOUNCE_MS);
  const previewEdits = edits && debouncedEdits;
  return {
    words: { requiredWords: view.requiredWords, excludedWords: view.excludedWords, ...edits },
    previewView: useMemo(() => ({ ...view, ...previewEdits }), [view, previewEdits]),
    editWords: (changes) => setEdits({ ...edits, ...changes }),
    commitWords() {
      if (edits) onCommit(edits);
      setEdits(null);
    },
    discardWords: () => setEdits(null),
  };
}
