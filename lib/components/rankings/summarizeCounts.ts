import { formatCount, formatInteger } from '@/lib/nutrition/numbers';
import { describeLeadingTie } from '@/lib/nutrition/ranking/describeLeadingTie';
import { describeOmission } from '@/lib/nutrition/ranking/omissions';
import type { Ranking } from '@/lib/nutrition/ranking/ranking';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';

import { describeListNotes } from './describeListNotes';
import { measureLength } from '../common/captionLength';

/** A shorter tie fits on the screen, so there is nothing to skip. */
const MIN_SKIPPABLE_TIE_COUNT = 5;

interface CountSummary {
  countText: string;
  partialText: string | null;
  tieText: string | null;
  /** Null if `partialText` or `tieText` takes the line under the count. */
  detailText: string | null;
  /** The notes that `detailText` does not include, for a line of their own. */
  notesText: string;
}

function describePartialCount({ rowCount, partialCount }: Ranking): string | null {
  if (partialCount === 0) return null;
  const completeCount = formatInteger(rowCount - partialCount);
  return `${completeCount} complete, ${formatInteger(partialCount)} partial`;
}

interface MaxLengths {
  detail: number;
  notes: number;
}

export function summarizeCounts(result: RankingResult, maxLengths: MaxLengths): CountSummary {
  const { ranking, subject } = result;
  const { omissions } = ranking;
  const hasTie = ranking.firstPosition > 0 || ranking.leadingTieCount >= MIN_SKIPPABLE_TIE_COUNT;
  const counts = {
    countText: `${formatCount(ranking.rowCount, 'food')} ranked`,
    partialText: describePartialCount(ranking),
    tieText: hasTie ? describeLeadingTie(ranking) : null,
  };
  const hasDetailLine = !counts.partialText && !hasTie;
  if (hasDetailLine && omissions.length <= 1 && subject.basis !== 'dry') {
    const detailText = describeListNotes(result, omissions, maxLengths.detail);
    if (measureLength(detailText) <= maxLengths.detail) {
      return { ...counts, detailText, notesText: '' };
    }
  }
  // The subject's own omission, such as a ratio's threshold, is the last one.
  const otherOmissions = [...omissions];
  const omission = hasDetailLine ? otherOmissions.pop() : undefined;
  return {
    ...counts,
    detailText: omission ? describeOmission(omission) : null,
    notesText: describeListNotes(result, otherOmissions, maxLengths.notes),
  };
}
