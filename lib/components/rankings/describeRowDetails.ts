import { formatDailyShare, type DailyShare } from '@/lib/nutrition/dailyShare';
import { FOOD_GROUP_LABELS } from '@/lib/nutrition/food';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import type { Person } from '@/lib/nutrition/person/person';
import type { ValueRow } from '@/lib/nutrition/ranking/rankedRow';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';

import { describeRowServing } from './describeRow';
import { selectFittingText } from '../common/captionLength';
import { describeFood } from '../common/describeFood';
import { shortenDetails } from '../common/shortenDetails';

function shortenDailyShare(share: DailyShare, { origin }: Person): string {
  const possessive = origin === 'default' ? '' : 'your ';
  return `${formatDailyShare(share)} of ${possessive}${share.isCeiling ? 'limit' : 'day'}`;
}

/**
 * Returns a row's muted line, within `maxLength` characters if it can. A list of every form keeps
 * the whole subtitle, which is all that distinguishes two forms.
 */
export function describeRowDetails(
  row: ValueRow,
  { view, subject, context }: RankingResult,
  showsLocalName: boolean,
  maxLength: number
): string {
  const { food, dailyShare } = row;
  const shareText = dailyShare && shortenDailyShare(dailyShare, context.person);
  const servingText = describeRowServing(row, subject);
  const servingTexts = [servingText, servingText && (food.serving.label ?? servingText)];
  if (view.groupVariants) {
    const localTitle = showsLocalName && food.localTitle;
    const candidates = servingTexts.map((text) =>
      shortenDetails(food, joinDetails([localTitle, shareText, text]), maxLength)
    );
    return selectFittingText(candidates, maxLength);
  }
  const formText = describeFood(food, showsLocalName);
  const candidates = servingTexts.map((text) => joinDetails([shareText, text, formText]));
  const textWithGroup = joinDetails([candidates[0], FOOD_GROUP_LABELS[food.group]]);
  return selectFittingText([textWithGroup, ...candidates], maxLength);
}
