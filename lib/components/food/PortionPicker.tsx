import { useState, type ReactNode } from 'react';

import { describePortion } from '@/lib/nutrition/basis';
import { listPortions, parsePortionGrams } from '@/lib/nutrition/detail/portion';
import type { FoodProfile, Serving } from '@/lib/nutrition/food';

import { ChipRow } from '../ui/ChipRow';
import { Section } from '../ui/Section';
import { TextField } from '../ui/TextField';
import { ToggleChip } from '../ui/ToggleChip';

interface Props {
  food: FoodProfile;
  portion: Serving;
  onChange: (portion: Serving) => void;
}

export function PortionPicker({ food, portion, onChange }: Props): ReactNode {
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? String(portion.grams);

  function changeText(nextText: string): void {
    setTypedText(nextText);
    const grams = parsePortionGrams(nextText).value;
    if (grams !== undefined) onChange({ label: null, grams });
  }

  function selectPortion(nextPortion: Serving): void {
    setTypedText(null);
    onChange(nextPortion);
  }

  return (
    <Section title="Portion">
      <ChipRow>
        {listPortions(food).map((option, index) => (
          <ToggleChip
            key={index}
            role="radio"
            text={describePortion(option)}
            isSelected={option.grams === portion.grams && option.label === portion.label}
            onPress={() => selectPortion(option)}
          />
        ))}
      </ChipRow>
      <TextField
        label="Portion in grams"
        unit="g"
        inputMode="decimal"
        value={text}
        error={parsePortionGrams(text).error}
        onChangeText={changeText}
      />
    </Section>
  );
}
