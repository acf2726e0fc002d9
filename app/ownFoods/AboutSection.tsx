import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { LabelFormState } from '@/hooks/useLabelForm';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { ToggleChip } from '@/lib/components/ui/ToggleChip';
import { FOOD_GROUP_LABELS, FOOD_GROUPS } from '@/lib/nutrition/food';
import { describeStatedContents } from '@/lib/nutrition/own/statedContents';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { ContentsSheet } from './ContentsSheet';

export function AboutSection({ form }: { form: LabelFormState }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { values, updateValues } = form;
  return (
    <>
      <Section title="Group">
        <View role="radiogroup" aria-label="Group" style={layoutStyles.wrap}>
          {FOOD_GROUPS.map((group) => (
            <ToggleChip
              key={group}
              role="radio"
              text={FOOD_GROUP_LABELS[group]}
              isSelected={group === values.group}
              onPress={() => updateValues({ group })}
            />
          ))}
        </View>
      </Section>
      <RowGroup>
        <ListRow
          title="What it contains"
          detail={describeStatedContents(form.reading.food)}
          endIcon="chevron-forward"
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <ContentsSheet
          contents={values}
          onChange={updateValues}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
