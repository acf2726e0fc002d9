import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { ValueRow } from '@/lib/nutrition/ranking/rankedRow';
import type { RankingSubject } from '@/lib/nutrition/ranking/rankingSubject';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { describeAmount } from './describeRow';
import { Caption } from '../ui/Caption';

export function hasFacts({ amounts, isPartial, warnings }: ValueRow): boolean {
  return amounts.length > 0 || isPartial || warnings.length > 0;
}

interface Props extends Pick<ViewProps, 'style'> {
  row: ValueRow;
  subject: RankingSubject;
}

/** A row's further amounts and its marks. Renders nothing if it has none. */
export function RowFacts({ row, subject, style }: Props): ReactNode {
  if (!hasFacts(row)) return null;
  const marks = row.isPartial ? ['Partial data', ...row.warnings] : row.warnings;
  return (
    <View style={[layoutStyles.wrap, style]}>
      {row.amounts.map((amount, index) => (
        <Caption key={index} tone="body" style={layoutStyles.shrink}>
          {describeAmount(amount, subject)}
        </Caption>
      ))}
      {marks.map((mark) => (
        <Caption key={mark} variant="captionStrong" tone="caution" style={layoutStyles.shrink}>
          {mark}
        </Caption>
      ))}
    </View>
  );
}
