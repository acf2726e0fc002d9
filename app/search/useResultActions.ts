import { useMemo } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useNumberLocale } from '@/hooks/useNumberLocale';
import { usePerson } from '@/hooks/usePerson';
import { omitEmptyParams } from '@/lib/nutrition/linkParams';
import { scaleFoodServing } from '@/lib/nutrition/person/servingScale';
import { formatAmount, type QueryAmount } from '@/lib/search/extractAmount';
import { resolveAmount } from '@/lib/search/resolveAmount';
import type { FoodItem } from '@/lib/search/searchListItems';
import { createNutrientView } from '@/lib/state/rankingStore';
import { verifyCatalog } from '@/lib/state/startupStore';
import { showToast } from '@/lib/state/toastStore';

import type { FoodListActions } from './FoodList';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Opens a food, at the query's amount if it has one, or a nutrient's ranking. */
export function useResultActions(): FoodListActions {
  const { repository } = useCatalog();
  const { openFood, pushRanking } = useAppNavigation();
  const locale = useNumberLocale();
  const person = usePerson();

  return useMemo(() => {
    async function openAtAmount({ food, match }: FoodItem, amount: QueryAmount): Promise<void> {
      const otherForms = match?.listForms().filter((form) => form.id !== food.id) ?? [];
      const portion = await resolveAmount(
        repository,
        { food: scaleFoodServing(food, person), forms: otherForms },
        amount,
        locale
      );
      if (portion) {
        openFood(
          food.id,
          omitEmptyParams({ grams: String(portion.grams), measure: portion.label ?? '' })
        );
      } else {
        openFood(food.id);
        showToast(
          `“${formatAmount(amount)}” cannot be weighed for this food. Showing one serving.`
        );
      }
    }

    return {
      onSelect(item, amount) {
        if (amount) openAtAmount(item, amount).catch(verifyCatalog);
        else openFood(item.food.id);
      },
      onRank: ({ nutrient, isLowestFirst }) =>
        pushRanking({ ...createNutrientView(nutrient.id), order: isLowestFirst ? 'asc' : 'desc' }),
    };
  }, [repository, locale, person, openFood, pushRanking]);
}
