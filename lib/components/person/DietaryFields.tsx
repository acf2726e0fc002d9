import type { ReactNode } from 'react';
import { View } from 'react-native';

import { capitalizeFirst } from '@/lib/nutrition/capitalizeFirst';
import { INGREDIENTS, type Ingredient } from '@/lib/nutrition/foodLabels';
import {
  DIET_NAMES,
  DIETS,
  INGREDIENT_NAMES,
  type Diet,
  type DietaryChoices,
} from '@/lib/nutrition/person/diets';
import { EXCLUSION_NOTE } from '@/lib/nutrition/person/restrictions';
import { toggleItem } from '@/lib/nutrition/toggleItem';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { Section } from '../ui/Section';
import { ToggleChip } from '../ui/ToggleChip';

interface Props extends DietaryChoices {
  onChangeDiet: (diet: Diet) => void;
  onChangeIngredients: (ingredients: Ingredient[]) => void;
}

/** A diet and the single exclusions, for a profile or as filters. */
export function DietaryFields({
  diet,
  excludedIngredients,
  onChangeDiet,
  onChangeIngredients,
}: Props): ReactNode {
  return (
    <>
      <Section title="Diet">
        <View style={layoutStyles.wrap}>
          {DIETS.filter((option) => option !== 'any').map((option) => (
            <ToggleChip
              key={option}
              text={DIET_NAMES[option]}
              isSelected={option === diet}
              onPress={() => onChangeDiet(option === diet ? 'any' : option)}
            />
          ))}
        </View>
      </Section>
      <Section
        title="Leave out"
        footnote={excludedIngredients.length > 0 || diet !== 'any' ? EXCLUSION_NOTE : null}
      >
        <View style={layoutStyles.wrap}>
          {INGREDIENTS.map((ingredient) => (
            <ToggleChip
              key={ingredient}
              text={capitalizeFirst(INGREDIENT_NAMES[ingredient])}
              label={`Leave out ${INGREDIENT_NAMES[ingredient]}`}
              icon={excludedIngredients.includes(ingredient) ? 'ban' : undefined}
              isSelected={excludedIngredients.includes(ingredient)}
              onPress={() => onChangeIngredients(toggleItem(excludedIngredients, ingredient))}
            />
          ))}
        </View>
      </Section>
    </>
  );
}
