import { joinDetails } from '@/lib/nutrition/joinDetails';
import { formatInteger } from '@/lib/nutrition/numbers';
import { getCheckLabelNote } from '@/lib/nutrition/person/restrictions';
import { describeLimit } from '@/lib/nutrition/ranking/limit';
import { describeOmission, type Omission } from '@/lib/nutrition/ranking/omissions';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';

import { selectFittingText } from '../common/captionLength';

interface Note {
  text: string;
  shortText: string;
}

function listNotes(result: RankingResult, omissions: readonly Omission[]): Note[] {
  const { view, subject, context } = result;
  const notes: Note[] = [];
  if (subject.limits && view.usesPresetLimits) {
    const limitTexts = subject.limits.map((limit) =>
      describeLimit(limit, context.nutrients, context.energyUnit)
    );
    notes.push({ text: `Preset: ${limitTexts.join(', ')}`, shortText: 'Preset limits' });
  }
  notes.push(
    ...omissions.map((omission) => ({
      text: describeOmission(omission),
      shortText: `${formatInteger(omission.foodCount)} ${omission.shortSummary ?? omission.summary}`,
    }))
  );
  const checkLabelNote = getCheckLabelNote(result);
  if (checkLabelNote) notes.push({ text: checkLabelNote, shortText: 'check the label' });
  if (subject.basis === 'dry') {
    notes.push({
      text: 'Dry matter is the food once its water is gone.',
      shortText: 'water removed',
    });
  }
  return notes;
}

/** Joins a list's notes into one line, and shortens them from the last until it fits `maxLength`. */
export function describeListNotes(
  result: RankingResult,
  omissions: readonly Omission[],
  maxLength: number
): string {
  const notes = listNotes(result, omissions);
  const candidates = Array.from({ length: notes.length + 1 }, (_, shortCount) =>
    joinDetails(
      notes.map((note, index) => (index < notes.length - shortCount ? note.text : note.shortText))
    )
  );
  return selectFittingText(candidates, maxLength);
}
