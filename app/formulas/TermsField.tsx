import { useState, type ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { TermEditor } from '@/lib/components/formulas/TermEditor';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { findNutrient, getNutrientName } from '@/lib/nutrition/nutrientNames';
import type { FormulaTerm } from '@/lib/nutrition/scores/formula';

import { NutrientPicker } from '../sheets/NutrientPicker';

const INITIAL_WEIGHT = 0.5;

interface Props {
  terms: readonly FormulaTerm[];
  error: string | undefined;
  onChange: (terms: FormulaTerm[]) => void;
  onRemove: (nutrientId: string, nutrientName: string) => void;
}

export function TermsField({ terms, error, onChange, onRemove }: Props): ReactNode {
  const { nutrients } = useCatalog();
  const [isPicking, setIsPicking] = useState(false);

  function renderTerm(term: FormulaTerm): ReactNode {
    const name = getNutrientName(nutrients, term.nutrientId);
    return (
      <TermEditor
        key={term.nutrientId}
        name={name}
        weight={term.weight}
        isAvailable={findNutrient(nutrients, term.nutrientId) !== undefined}
        onChange={(weight) =>
          onChange(terms.map((other) => (other === term ? { ...term, weight } : other)))
        }
        onRemove={() => onRemove(term.nutrientId, name)}
      />
    );
  }

  return (
    <Section
      title="Weights"
      footnote="A positive weight rewards a nutrient. A negative one penalises it."
    >
      {terms.length > 0 && <RowGroup>{terms.map(renderTerm)}</RowGroup>}
      <ActionButton
        emphasis="outlined"
        label="Add a nutrient"
        icon="add"
        onPress={() => setIsPicking(true)}
      />
      <ErrorText message={error} />
      {isPicking && (
        <NutrientPicker
          disabledIds={terms.map((term) => term.nutrientId)}
          onSelect={({ id }) => onChange([...terms, { nutrientId: id, weight: INITIAL_WEIGHT }])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}
