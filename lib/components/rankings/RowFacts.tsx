import type { ReactNode } from 'react';

import type { ValueRow } from '@/lib/nutrition/ranking/rankedRow';
import type { RankingSubject } from '@/lib/nutrition/ranking/rankingSubject';

import { describeAmount } from './describeRow';
import { joinDetails } from '../common/describeFood';
import type { AppTextProps } from '../ui/AppText';
import { Caption } from '../ui/Caption';

export function hasFacts({ amounts, isPartial, warnings }: ValueRow): boolean {
  return amounts.length > 0 || isPartial || warnings.length > 0;
}

interface Props extends Pick<AppTextProps, 'style'> {
  row: ValueRow;
  subject: RankingSubject;
}

/** A row's further amounts and its marks, on one line. Renders nothing if it has none. */
export function RowFacts({ row, subject, style }: Props): ReactNode {
  if (!hasFacts(row)) return null;
  const amountsText = joinDetails(row.amounts.map((amount) => describeAmount(amount, subject)));
  const marksText = joinDetails([row.isPartial && 'Partial data', ...row.warnings]);
  return (
    <Caption tone="body" style={style}>
      {amountsText && marksText ? `${amountsText} · ` : amountsText}
      <Caption variant="captionStrong" tone="caution">
        {marksText}
      </Caption>
    </Caption>
  );
}
