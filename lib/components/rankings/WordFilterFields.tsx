import type { ReactNode } from 'react';

import { MAX_WORDS_LENGTH, type WordFilters } from '@/lib/nutrition/ranking/rankingView';

import { Section } from '../ui/Section';
import { TextField } from '../ui/TextField';

const FIELDS = [
  { field: 'requiredWords', label: 'With these words', placeholder: 'lentils, black beans' },
  { field: 'excludedWords', label: 'Without these words', placeholder: 'canned, sweet potato' },
] as const;

interface Props {
  words: WordFilters;
  onChange: (changes: Partial<WordFilters>) => void;
  onSubmit: () => void;
}

export function WordFilterFields({ words, onChange, onSubmit }: Props): ReactNode {
  return (
    <Section title="Words in the name" footnote="Put a comma between words or phrases.">
      {FIELDS.map(({ field, ...fieldProps }) => (
        <TextField
          key={field}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          maxLength={MAX_WORDS_LENGTH}
          value={words[field]}
          onChangeText={(text) => onChange({ [field]: text })}
          onSubmitEditing={onSubmit}
          {...fieldProps}
        />
      ))}
    </Section>
  );
}
