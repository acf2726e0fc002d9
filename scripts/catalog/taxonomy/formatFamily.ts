import type { CatalogFood } from '../database/mergeFoods';
import { groupByKey } from '../groupByKey';

function formatForm(food: CatalogFood): string {
  const labels = [
    food.isEveryday ? 'everyday' : food.commonness,
    food.formTags.join(' '),
    [food.serving.label, `${food.serving.grams} g`].filter(Boolean).join(' = '),
    [...food.contains, ...food.mayContain.map((ingredient) => `${ingredient}?`)].join(' '),
    food.hazards.join(' '),
  ];
  const name = [food.name, food.localName].filter(Boolean).join(' / ');
  return `  ${food.formOrder + 1}. ${food.id} ${name} [${labels.filter(Boolean).join(' | ')}]`;
}

/** Lists each generic food of `foods` above its forms, in order of typicality. */
export function formatFamily(foods: readonly CatalogFood[]): string {
  const sortedFoods = [...foods].sort(
    (a, b) => a.genericId.localeCompare(b.genericId, 'en') || a.formOrder - b.formOrder
  );
  return [...groupByKey(sortedFoods, (food) => food.genericId)]
    .flatMap(([genericId, forms]) => {
      const { title, group, otherNames } = forms[0];
      return [
        `${title} (${genericId}, ${group}) ${otherNames.join('; ')}`,
        ...forms.map(formatForm),
      ];
    })
    .join('\n');
}
