import { filterByField } from '../foodList';
import { createFallbackProfile } from './foodSnapshot';
import type { Recipe } from './recipe';
import { createRecipeFood, UNLISTED_INDEX } from './recipeFood';
import { sortByDependency } from './recipeGraph';
import { resolveRecipe, type ProfileSource } from './resolveRecipe';
import { sumNutrient } from './sumIngredients';
import { createColumn, readBoundedAmount, type ColumnSource, type NutrientColumn } from '../column';
import type { Food, FoodProfile } from '../food';
import type { NutrientValue } from '../nutrient';
import { createLayerFood, type FoodLayer } from '../own/foodLayer';
import { formatOwnFoodId } from '../own/ownTable';

function findIngredientFoods(recipes: readonly Recipe[], source: ColumnSource): Map<string, Food> {
  const foodIds = new Set<string>();
  for (const { ingredients } of recipes) ingredients.forEach(({ foodId }) => foodIds.add(foodId));
  if (foodIds.size === 0) return new Map();
  const foods = filterByField(source.foods, 'id', (id) => foodIds.has(id));
  return new Map(foods.map((food) => [food.id, food]));
}

/** Returns `storedRecipes` as foods, calculated from those of `source` and from each other. */
export function createRecipeLayer(
  storedRecipes: readonly Recipe[],
  source: ColumnSource & ProfileSource
): FoodLayer {
  const recipes = sortByDependency(storedRecipes);
  const sourceFoodsById = findIngredientFoods(recipes, source);

  const foodsById = new Map(sourceFoodsById);
  const foods = recipes.map((recipe) => {
    const ingredientFoods = recipe.ingredients.map(
      (ingredient) => foodsById.get(ingredient.foodId) ?? createFallbackProfile(ingredient)
    );
    const food = createLayerFood(createRecipeFood(recipe, ingredientFoods), UNLISTED_INDEX);
    foodsById.set(food.id, food);
    return food;
  });

  async function loadColumn(nutrientId: string): Promise<NutrientColumn> {
    const sourceColumn = await source.loadColumn(nutrientId);
    const totalsByFoodId = new Map<string, NutrientValue | undefined>();
    for (const recipe of recipes) {
      const values = recipe.ingredients.map(({ foodId, snapshot }) => {
        const food = sourceFoodsById.get(foodId);
        if (food) return readBoundedAmount(sourceColumn, food.index);
        return totalsByFoodId.has(foodId)
          ? totalsByFoodId.get(foodId)
          : snapshot?.values[nutrientId];
      });
      totalsByFoodId.set(formatOwnFoodId(recipe.id), sumNutrient(recipe, nutrientId, values));
    }
    return createColumn([...totalsByFoodId.values()]);
  }

  async function loadDetails(position: number): Promise<Pick<FoodProfile, 'measures' | 'values'>> {
    const profiles: FoodProfile[] = [];
    const get = async (foodId: string): Promise<FoodProfile | null> =>
      profiles.find(({ id }) => id === foodId) ?? source.get(foodId);
    // The order of `recipes` breaks any cycle where `foods` and the columns break it.
    const usedRecipes = new Set(sortByDependency(recipes, [recipes[position]]));
    for (const recipe of recipes.slice(0, position + 1)) {
      if (usedRecipes.has(recipe)) profiles.push((await resolveRecipe({ get }, recipe)).profile);
    }
    const { measures, values } = profiles[profiles.length - 1];
    return { measures, values };
  }

  return { foods, loadColumn, loadDetails };
}
