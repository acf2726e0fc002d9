import { describeServing, scaleToPortion } from '@/lib/nutrition/basis';
import { formatDailyShare } from '@/lib/nutrition/dailyShare';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import { getMarkedSubtitle } from '@/lib/nutrition/own/ownTable';
import { createQuantity, formatQuantity } from '@/lib/nutrition/quantity';
import type { RankedRow } from '@/lib/nutrition/ranking/rankedRow';
import { listDistinctColumns } from '@/lib/nutrition/ranking/ranking';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import { shortenQuantity } from '@/lib/nutrition/shortenQuantity';

import { html, type Markup } from './markup';
import { renderBar } from './renderBar';

/** With more columns of amounts than this, a page has no room for bars. */
const MAX_AMOUNT_COLUMNS_WITH_BAR = 1;

export interface RankingColumn {
  title: string;
  subtitle?: string;
  className?: string;
  renderCell(row: RankedRow): Markup | string | number | null;
}

function createFoodColumn({ context }: RankingResult): RankingColumn {
  const showsLocalName = context.homeTables.country === 'KR';
  return {
    title: 'Food',
    renderCell({ food, isPartial, warnings }) {
      const details = [
        showsLocalName && food.localName,
        getMarkedSubtitle(food),
        isPartial && 'Partial data',
      ];
      return html`<div class="strong">${food.title}</div>
        <div class="muted small">
          ${joinDetails(details)}
          <span class="warning">${warnings.join(' · ')}</span>
        </div>`;
    },
  };
}

function listValueColumns({ subject, ranking }: RankingResult): RankingColumn[] {
  const valueColumn: RankingColumn = {
    title: ranking.metric.valueColumn?.nutrient.name ?? subject.valueName,
    subtitle: subject.valueName === 'Ratio' ? undefined : subject.basisText,
    className: 'number strong',
    renderCell: (row) => formatQuantity(shortenQuantity(row.quantity)),
  };
  const barColumn: RankingColumn = {
    title: '',
    className: 'bar-column',
    renderCell: (row) => renderBar(row.barFraction),
  };
  return ranking.amountColumns.length + ranking.presetAmountColumns.length >
    MAX_AMOUNT_COLUMNS_WITH_BAR
    ? [valueColumn]
    : [valueColumn, barColumn];
}

/** What one serving gives of a ranked nutrient, whatever the ranking's basis. */
function listServingValueColumns({ subject, ranking, context }: RankingResult): RankingColumn[] {
  const { valueColumn, getServingShare } = ranking.metric;
  if (!valueColumn) return [];
  const { nutrient, amounts, traceIndexes, lowerBounds } = valueColumn;
  const target = context.person.targets.byNutrientId.get(nutrient.id);
  const columns: RankingColumn[] = [];
  if (subject.basis !== 'serving') {
    columns.push({
      title: 'In a serving',
      className: 'number',
      renderCell({ food: { index, serving } }) {
        const amount = scaleToPortion(lowerBounds?.get(index) ?? amounts[index], serving.grams);
        return formatQuantity({
          ...createQuantity(
            amount,
            nutrient,
            'serving',
            context.energyUnit,
            traceIndexes.has(index)
          ),
          isLowerBound: lowerBounds?.has(index),
        });
      },
    });
  }
  if (target) {
    columns.push({
      title: target.isCeiling ? 'Of daily limit' : 'Of your day',
      subtitle: 'per serving',
      className: 'number',
      renderCell({ food }) {
        const share = getServingShare?.(food.index);
        return share ? formatDailyShare(share) : null;
      },
    });
  }
  return columns;
}

/** A ratio's two nutrients, then those that the user or a preset limits. */
function listAmountColumns({ ranking }: RankingResult): RankingColumn[] {
  const amountColumns = listDistinctColumns([
    ...ranking.amountColumns,
    ...ranking.presetAmountColumns,
  ]);
  return amountColumns.map(({ nutrient, basisText, getQuantity }) => ({
    title: nutrient.name,
    subtitle: basisText,
    className: 'number',
    renderCell: (row) => formatQuantity(getQuantity(row.food.index)),
  }));
}

export function listRankingColumns(result: RankingResult): RankingColumn[] {
  const rankColumn: RankingColumn = {
    title: 'No.',
    className: 'number muted',
    renderCell: (row) => row.rank,
  };
  const servingColumn: RankingColumn = {
    title: 'Serving',
    className: 'serving-column',
    renderCell({ food: { serving } }) {
      const weight = describeServing({ ...serving, label: null });
      if (serving.label === null) return weight;
      return html`${serving.label}
        <div class="muted small">${weight}</div>`;
    },
  };
  // The serving stands directly before the values that are per serving.
  const mainColumns =
    result.subject.basis === 'serving'
      ? [servingColumn, ...listValueColumns(result)]
      : [...listValueColumns(result), servingColumn];
  return [
    rankColumn,
    createFoodColumn(result),
    ...mainColumns,
    ...listServingValueColumns(result),
    ...listAmountColumns(result),
  ];
}
