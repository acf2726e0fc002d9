import type { ReactNode } from 'react';

import type { Comparison } from '@/lib/nutrition/compare/comparison';

import { MarksNotice } from '../person/MarksNotice';
import { PersonNote } from '../person/PersonNote';

/** Each compared food's marks, and whom they are for. */
export function ComparisonMarks({
  comparison: { foods, marks, person },
}: {
  comparison: Comparison;
}): ReactNode {
  return (
    <>
      {foods.map(({ slot, label }, index) => (
        <MarksNotice key={slot} foodLabel={label} marks={marks[index]} />
      ))}
      <PersonNote person={person} />
    </>
  );
}
