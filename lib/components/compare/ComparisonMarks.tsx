import type { ReactNode } from 'react';

import type { Comparison } from '@/lib/nutrition/compare/comparison';
import { joinMarks } from '@/lib/nutrition/person/restrictions';

import { MarksNotice } from '../person/MarksNotice';
import { PersonNote } from '../person/PersonNote';

/** One notice with each compared food's marks, and whom they are for. */
export function ComparisonMarks({ comparison }: { comparison: Comparison }): ReactNode {
  const foodMarks = comparison.marks.flatMap((marks, index) =>
    marks.length === 0
      ? []
      : {
          text: `${comparison.foods[index].label} · ${joinMarks(marks)}`,
          detail: marks.flatMap((mark) => mark.detail || []).join(' '),
        }
  );
  return (
    <>
      <MarksNotice marks={foodMarks} />
      <PersonNote person={comparison.person} />
    </>
  );
}
