import type { ReactNode } from 'react';
import { View } from 'react-native';

import { capitalizeFirst } from '@/lib/nutrition/capitalizeFirst';
import type { Ingredient } from '@/lib/nutrition/foodLabels';
import { INGREDIENT_NAMES } from '@/lib/nutrition/person/diets';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { Section } from '../ui/Section';
import { ToggleChip } from '../ui/ToggleChip';

interface Props {
  title: string;
  ingredients: readonly Ingredient[];
  isSelected: (ingredient: Ingredient) => boolean;
  onToggle: (ingredient: Ingredient) => void;
}

export function IngredientChips({ title, ingredients, isSelected, onToggle }: Props): ReactNode {
  return (
    <Section title={title}>
      <View style={layoutStyles.wrap}>
        {ingredients.map((ingredient) => (
          <ToggleChip
            key={ingredient}
            text={capitalizeFirst(INGREDIENT_NAMES[ingredient])}
            label={`${title} ${INGREDIENT_NAMES[ingredient]}`}
            isSelected={isSelected(ingredient)}
            onPress={() => onToggle(ingredient)}
          />
        ))}
      </View>
    </Section>
  );
}
