import { formatOwnFoodId, OWN_TABLE_ID } from './ownTable';
import type { NutrientColumn } from '../column';
import type { Food, FoodProfile } from '../food';
import { createComputedField } from '../foodField';
import { ANIMAL_INGREDIENTS, isFreeOf } from '../foodLabels';
import { createLazyFoodList, type FieldKey, type FoodList } from '../foodList';

/** What a record says of its food. `sourceCode` is the record's id. */
export type LayerFood = Pick<
  Food,
  | 'sourceCode'
  | 'name'
  | 'subtitle'
  | 'group'
  | 'category'
  | 'family'
  | 'serving'
  | 'contains'
  | 'mayContain'
  | 'hazards'
  | 'isFortified'
  | 'moistureG'
  | 'energyKcal'
>;

/** Foods that the user made, to add to a repository. Their fields and values are calculated on request. */
export interface FoodLayer {
  records: readonly { id: string; name: string }[];
  describeFood(position: number): LayerFood;
  /** The column is indexed by position in `records`. */
  loadColumn(nutrientId: string): Promise<NutrientColumn>;
  loadDetails(position: number): Promise<Pick<FoodProfile, 'measures' | 'values'>>;
}

const NO_FORM_TAGS: Food['formTags'] = [];

/** A user's food is an everyday food with one form. The fields are listed, as a spread is slower. */
export function createLayerFood(food: LayerFood, index: number): Food {
  const id = formatOwnFoodId(food.sourceCode);
  return {
    id,
    index,
    genericId: id,
    title: food.name,
    localTitle: null,
    family: food.family,
    tableId: OWN_TABLE_ID,
    sourceCode: food.sourceCode,
    name: food.name,
    subtitle: food.subtitle,
    localName: null,
    group: food.group,
    category: food.category,
    variantGroup: index,
    formOrder: 0,
    commonness: 'staple',
    formTags: NO_FORM_TAGS,
    contains: food.contains,
    mayContain: food.mayContain,
    hazards: food.hazards,
    moistureG: food.moistureG,
    energyKcal: food.energyKcal,
    serving: food.serving,
    isEveryday: true,
    isPlant: isFreeOf(food, ANIMAL_INGREDIENTS),
    isFortified: food.isFortified,
    isProduce: food.group === 'vegetable' || food.group === 'fruit',
  };
}

/** Lists the foods of `layer`, whose `Food.index` starts at `offset`. */
export function createLayerList({ records, describeFood }: FoodLayer, offset: number): FoodList {
  // The first ranking reads these fields of every food, so they do not call `describeFood`.
  const recordReaders: { [Key in FieldKey]?: (position: number) => Food[Key] } = {
    id: (position) => formatOwnFoodId(records[position].id),
    name: (position) => records[position].name,
    tableId: () => OWN_TABLE_ID,
    variantGroup: (position) => offset + position,
    formOrder: () => 0,
    isEveryday: () => true,
  };
  const foods: FoodList = createLazyFoodList(
    records.length,
    (position) => createLayerFood(describeFood(position), offset + position),
    (key) =>
      createComputedField<unknown>(
        records.length,
        recordReaders[key] ?? ((position) => foods.get(position)[key])
      )
  );
  return foods;
}
