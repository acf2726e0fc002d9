import type { ReactNode } from 'react';

import type { FoodMark } from '@/lib/nutrition/person/restrictions';

import { Notice } from '../common/Notice';
import { Caption } from '../ui/Caption';

interface Props {
  marks: readonly FoodMark[];
  /** Precedes the marks, where a screen shows several foods. */
  foodLabel?: string;
}

/** A food's marks with their reasons. Renders nothing if it has none. */
export function MarksNotice({ marks, foodLabel }: Props): ReactNode {
  if (marks.length === 0) return null;
  const text = marks.map((mark) => `${mark.text}.`).join(' ');
  return (
    <Notice tone="caution" text={foodLabel ? `${foodLabel}: ${text}` : text}>
      <Caption tone="body">
        {marks
          .map((mark) => mark.detail)
          .filter(Boolean)
          .join(' ')}
      </Caption>
    </Notice>
  );
}
