import { useState } from 'react';

import { parsePortion } from '@/lib/nutrition/detail/parsePortion';
import { formatPortionWeight } from '@/lib/nutrition/detail/portion';
import type { FoodProfile, Serving } from '@/lib/nutrition/food';
import { formatEditableNumber } from '@/lib/nutrition/parseNumber';

import { useDebouncedValue } from './useDebouncedValue';
import { useNumberLocale } from './useNumberLocale';

/** A prefix such as "1/" is invalid, so an error waits for a pause in typing. */
const ERROR_DELAY_MS = 600;

interface PortionField {
  /** The draft's portion while the draft is valid, else the committed one. */
  portion: Serving;
  text: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onEndEditing: () => void;
  onSelect: (portion: Serving) => void;
}

/** Commits a draft only when the edit ends, so that no prefix of an invalid entry is kept. */
export function usePortionField(
  food: FoodProfile,
  committedPortion: Serving,
  onCommit: (portion: Serving) => void
): PortionField {
  const locale = useNumberLocale();
  const [draft, setDraft] = useState<string | null>(null);
  const isTyping = useDebouncedValue(draft, ERROR_DELAY_MS) !== draft;
  const parsed = draft?.trim() ? parsePortion(food, draft, locale) : null;
  const portion = parsed?.portion ?? committedPortion;

  function commitPortion(nextPortion: Serving): void {
    setDraft(null);
    onCommit(nextPortion);
  }

  return {
    portion,
    text: draft ?? formatEditableNumber(portion.grams, locale),
    error:
      parsed?.error && !isTyping
        ? `${parsed.error} Still showing ${formatPortionWeight(portion)}.`
        : null,
    onChangeText: setDraft,
    onEndEditing() {
      if (!parsed?.error) commitPortion(portion);
    },
    onSelect: commitPortion,
  };
}
