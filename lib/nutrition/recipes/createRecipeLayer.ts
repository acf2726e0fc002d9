import { selectByFields, type FoodList } from '../foodList';
import { createFallbackProfile } from './foodSnapshot';
import type { Recipe, RecipeIngredient } from './recipe';
import { createRecipeFood, type IngredientFood } from './recipeFood';
import { sortByDependency } from './recipeGraph';
import { resolveRecipe, type ProfileSource } from './resolveRecipe';
import { sumNutrient } from './sumIngredients';
import { createColumn, readBoundedAmount, type ColumnSource, type NutrientColumn } from '../column';
import type { FoodProfile } from '../food';
import type { NutrientValue } from '../nutrient';
import type { FoodLayer, LayerFood } from '../own/foodLayer';
import { formatOwnFoodId } from '../own/ownTable';

/** Returns the `Food.index` of each ingredient that `foods` has, by its id. */
function findIngredientIndexes(recipes: readonly Recipe[], foods: FoodList): Map<string, number> {
  const foodIds = new Set<string>();
  for (const { ingredients } of recipes) ingredients.forEach(({ foodId }) => foodIds.add(foodId));
  const indexesById = new Map<string, number>();
  if (foodIds.size === 0) return indexesById;
  const readId = foods.getField('id').readValue;
  const foodIndexes = selectByFields(foods, { id: (id) => foodIds.has(id) });
  foodIndexes.forEach((index) => indexesById.set(readId(index), index));
  return indexesById;
}

/** Reads only the fields that a recipe needs, because a whole food would parse its names too. */
function createIngredientReader({ getField }: FoodList): (index: number) => IngredientFood {
  const group = getField('group');
  const family = getField('family');
  const contains = getField('contains');
  const mayContain = getField('mayContain');
  const hazards = getField('hazards');
  const isFortified = getField('isFortified');
  const moistureG = getField('moistureG');
  const energyKcal = getField('energyKcal');
  return (index) => ({
    group: group.readValue(index),
    family: family.readValue(index),
    contains: contains.readValue(index),
    mayContain: mayContain.readValue(index),
    hazards: hazards.readValue(index),
    isFortified: isFortified.readValue(index),
    moistureG: moistureG.readValue(index),
    energyKcal: energyKcal.readValue(index),
  });
}

/** Returns `storedRecipes` as foods, calculated from those of `source` and from each other. */
export function createRecipeLayer(
  storedRecipes: readonly Recipe[],
  source: ColumnSource & ProfileSource
): FoodLayer {
  const recipes = sortByDependency(storedRecipes);
  const sourceIndexesById = findIngredientIndexes(recipes, source.foods);

  const readIngredientFood = createIngredientReader(source.foods);
  const positionsByFoodId = new Map(
    recipes.map(({ id }, position) => [formatOwnFoodId(id), position])
  );
  const foodsByPosition = new Map<number, LayerFood>();

  function describeIngredient(
    ingredient: RecipeIngredient,
    recipePosition: number
  ): IngredientFood {
    const index = sourceIndexesById.get(ingredient.foodId);
    if (index !== undefined) return readIngredientFood(index);
    const position = positionsByFoodId.get(ingredient.foodId) ?? Infinity;
    if (position >= recipePosition) return createFallbackProfile(ingredient);
    // In dependency order, deep nesting cannot overflow the call stack.
    for (let earlier = 0; !foodsByPosition.has(position); earlier++) describeFood(earlier);
    return describeFood(position);
  }

  function describeFood(position: number): LayerFood {
    const cachedFood = foodsByPosition.get(position);
    if (cachedFood) return cachedFood;
    const recipe = recipes[position];
    const ingredientFoods = recipe.ingredients.map((item) => describeIngredient(item, position));
    const food = createRecipeFood(recipe, ingredientFoods);
    foodsByPosition.set(position, food);
    return food;
  }

  async function loadColumn(nutrientId: string): Promise<NutrientColumn> {
    const sourceColumn = await source.loadColumn(nutrientId);
    const totalsByFoodId = new Map<string, NutrientValue | undefined>();
    for (const recipe of recipes) {
      const values = recipe.ingredients.map(({ foodId, snapshot }) => {
        const index = sourceIndexesById.get(foodId);
        if (index !== undefined) return readBoundedAmount(sourceColumn, index);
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
    // The order of `recipes` breaks any cycle where the descriptions and the columns break it.
    const usedRecipes = new Set(sortByDependency(recipes, [recipes[position]]));
    for (const recipe of recipes.slice(0, position + 1)) {
      if (usedRecipes.has(recipe)) profiles.push((await resolveRecipe({ get }, recipe)).profile);
    }
    const { measures, values } = profiles[profiles.length - 1];
    return { measures, values };
  }

  return { records: recipes, describeFood, loadColumn, loadDetails };
}
