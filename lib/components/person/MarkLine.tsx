import type { ReactNode } from 'react';

import { joinMarks, type FoodMark } from '@/lib/nutrition/person/restrictions';

import { Caption } from '../ui/Caption';

/** A food's marks in a row of a list. Renders nothing if it has none. */
export function MarkLine({ marks }: { marks: readonly FoodMark[] }): ReactNode {
  return (
    <Caption variant="captionStrong" tone="caution">
      {joinMarks(marks)}
    </Caption>
  );
}
