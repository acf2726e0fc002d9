import { memo, useState, type ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import type { FormulaForm } from '@/hooks/useFormulaForm';
import { useFormulaTerms, type FormulaTerms } from '@/hooks/useFormulaTerms';
import { TermEditor } from '@/lib/components/formulas/TermEditor';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { findNutrient, getNutrientName } from '@/lib/nutrition/nutrientNames';
import type { FormulaTerm } from '@/lib/nutrition/scores/formula';

import { NutrientPicker } from '../sheets/NutrientPicker';

interface RowProps extends FormulaTerm {
  onChangeWeight: FormulaTerms['changeWeight'];
  onRemove: FormulaTerms['removeTerm'];
}

const TermRow = memo(function TermRow({
  nutrientId,
  weight,
  onChangeWeight,
  onRemove,
}: RowProps): ReactNode {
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
});

export function TermsField({ form }: { form: FormulaForm }): ReactNode {
  const { terms, error, addTerm, changeWeight, removeTerm } = useFormulaTerms(form);
  const [isPicking, setIsPicking] = useState(false);
  const rows = terms.map((term) => (
    <TermRow key={term.nutrientId} {...term} onChangeWeight={changeWeight} onRemove={removeTerm} />
  ));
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
          onSelect={({ id }) => addTerm(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}
