import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeBasisOfUnit, describePortion } from '@/lib/nutrition/basis';
import { describeDailyShare } from '@/lib/nutrition/dailyShare';
import { describeWithheldValue } from '@/lib/nutrition/detail/describeTable';
import {
  exceedsDryMatter,
  findTableRow,
  OVER_100_PERCENT_NOTE,
  type NutrientTable,
  type NutrientTableRow,
} from '@/lib/nutrition/detail/nutrientTable';
import { describeOrigin } from '@/lib/nutrition/detail/valueOrigin';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import { NUTRIENT_ROLES } from '@/lib/nutrition/nutrientRoles';
import { formatQuantity } from '@/lib/nutrition/quantity';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { DailyShareBar } from './DailyShareBar';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { QuantityText } from '../ui/QuantityText';

interface Props {
  table: NutrientTable;
  row: NutrientTableRow;
}

function describeNiacinShare({ table, row: { nutrient, dailyShare } }: Props): string | null {
  if (nutrient.id !== 'niacin' || !dailyShare) return null;
  if (dailyShare.isLowerBound) {
    return 'The body also makes niacin from protein. That part is not measured here, so the true share is higher.';
  }
  const equivalents = formatQuantity(findTableRow(table, 'niacin-equivalents')?.portion ?? null);
  return `The share counts ${equivalents} of niacin equivalents, which include what the body makes from this food’s protein.`;
}

function AmountPanel({ table, row }: Props): ReactNode {
  const { portion, per100g, dryMatter, dailyShare } = row;
  if (!portion) return null;
  return (
    <Panel style={layoutStyles.tightStack}>
      <Caption>{`In ${describePortion(table.portion)}`}</Caption>
      <View style={layoutStyles.spread}>
        <QuantityText quantity={portion} variant="largeValue" />
        {dailyShare && <AppText variant="bodyStrong">{describeDailyShare(dailyShare)}</AppText>}
      </View>
      {dailyShare && <DailyShareBar share={dailyShare} />}
      <Caption>
        {joinDetails([
          `${formatQuantity(per100g)} per 100 g`,
          dryMatter &&
            `${formatQuantity(dryMatter)} ${describeBasisOfUnit('dry', dryMatter.unit, 'kcal')}`,
        ])}
      </Caption>
    </Panel>
  );
}

/** One value on every basis, what its nutrient does, and where the value comes from. */
export function ValueDetails({ table, row }: Props): ReactNode {
  const { nutrient } = row;
  const value = table.food.values.get(nutrient.id);
  const origin = describeOrigin(value);
  const role = NUTRIENT_ROLES.get(nutrient.id);
  const derivation = value?.origin === 'derived' ? nutrient.derivation : null;
  return (
    <>
      <AmountPanel table={table} row={row} />
      {role !== undefined && <AppText>{role}</AppText>}
      <Panel isFlush>
        {row.withheld ? (
          <ListRow
            icon="alert-circle-outline"
            title="Withheld by Pith"
            detail={`${describeWithheldValue(row)} Rankings and comparisons leave it out.`}
          />
        ) : (
          <ListRow icon="flask-outline" title={origin.title} detail={derivation ?? origin.text} />
        )}
      </Panel>
      <Caption>{describeNiacinShare({ table, row })}</Caption>
      {exceedsDryMatter(row) && <Caption tone="caution">{OVER_100_PERCENT_NOTE}</Caption>}
    </>
  );
}
