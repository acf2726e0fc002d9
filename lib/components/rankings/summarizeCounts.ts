import { formatCount, formatInteger } from '@/lib/nutrition/numbers';
import { describeLeadingTie } from '@/lib/nutrition/ranking/describeLeadingTie';
import { describeOmission, type Omission } from '@/lib/nutrition/ranking/omissions';
import type { Ranking } from '@/lib/nutrition/ranking/ranking';

/** A shorter tie fits on the screen, so there is nothing to skip. */
const MIN_SKIPPABLE_TIE_COUNT = 5;

interface CountSummary {
  countText: string;
  partialText: string | null;
  tieText: string | null;
  /** Null if `partialText` or `tieText` takes the line under the count. */
  omissionText: string | null;
  /** The omissions that `omissionText` does not describe. */
  otherOmissions: readonly Omission[];
}

function describePartialCount({ foodIndexes, partialCount }: Ranking): string | null {
  if (partialCount === 0) return null;
  const completeCount = formatInteger(foodIndexes.length - partialCount);
  return `${completeCount} complete, ${formatInteger(partialCount)} partial`;
}

export function summarizeCounts(ranking: Ranking): CountSummary {
  const partialText = describePartialCount(ranking);
  const hasTie = ranking.firstPosition > 0 || ranking.leadingTieCount >= MIN_SKIPPABLE_TIE_COUNT;
  const otherOmissions = [...ranking.omissions];
  // The subject's own omission, such as a ratio's threshold, is the last one.
  const omission = partialText || hasTie ? undefined : otherOmissions.pop();
  return {
    countText: `${formatCount(ranking.foodIndexes.length, 'food')} ranked`,
    partialText,
    tieText: hasTie ? describeLeadingTie(ranking) : null,
    omissionText: omission ? describeOmission(omission) : null,
    otherOmissions,
  };
}
