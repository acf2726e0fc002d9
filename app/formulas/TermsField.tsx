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

interface TermActions {
  onChangeWeight: (nutrientId: string, weight: number) => void;
  onRemove: (nutrientId: string, nutrientName: string) => void;
}

function TermRow({
  nutrientId,
  weight,
  onChangeWeight,
  onRemove,
}: FormulaTerm & TermActions): ReactNode {
  const { nutrients } = useCatalog();
  const name = getNutrientName(nutrients, nutrientId);
  return (
    <TermEditor
      name={name}
      weight={weight}
      isAvailable={findNutrient(nutrients, nutrientId) !== undefined}
      onChange={(nextWeight) => onChangeWeight(nutrientId, nextWeight)}
      onRemove={() => onRemove(nutrientId, name)}
    />
  );
}

interface Props extends TermActions {
  terms: readonly FormulaTerm[];
  error: string | undefined;
  onChange: (terms: FormulaTerm[]) => void;
}

export function TermsField({ terms, error, onChange, ...actions }: Props): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const rows = terms.map((term) => <TermRow key={term.nutrientId} {...term} {...actions} />);
  return (
    <Section
      title="Weights"
      footnote="A positive weight rewards a nutrient. A negative one penalises it."
    >
      {terms.length > 0 && <RowGroup>{rows}</RowGroup>}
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
