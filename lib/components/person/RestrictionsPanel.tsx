import type { ReactNode } from 'react';
import { View } from 'react-native';

import { capitalizeFirst } from '@/lib/nutrition/capitalizeFirst';
import { joinNames } from '@/lib/nutrition/nutrientNames';
import { INGREDIENT_NAMES } from '@/lib/nutrition/person/diets';
import { HAZARD_ADVICE } from '@/lib/nutrition/person/hazardAdvice';
import type { Person } from '@/lib/nutrition/person/person';
import { EXCLUSION_NOTE } from '@/lib/nutrition/person/restrictions';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { Tag } from '../ui/Tag';

/** What is never suggested to a person. Renders nothing if everything is. */
export function RestrictionsPanel({
  person: { excludedIngredients, avoidedHazards },
}: {
  person: Person;
}): ReactNode {
  if (excludedIngredients.length + avoidedHazards.length === 0) return null;
  const hazardNames = avoidedHazards.map((hazard) => HAZARD_ADVICE[hazard].name);
  return (
    <Section
      title="Never suggested"
      footnote={excludedIngredients.length > 0 ? EXCLUSION_NOTE : null}
    >
      <Panel>
        {excludedIngredients.length > 0 && (
          <View style={layoutStyles.tags}>
            {excludedIngredients.map((ingredient) => (
              <Tag
                key={ingredient}
                text={capitalizeFirst(INGREDIENT_NAMES[ingredient])}
                tone="caution"
              />
            ))}
          </View>
        )}
        {hazardNames.length > 0 && (
          <AppText variant="small">{`On US or UK health advice: ${joinNames(hazardNames, 'and')}.`}</AppText>
        )}
      </Panel>
    </Section>
  );
}
