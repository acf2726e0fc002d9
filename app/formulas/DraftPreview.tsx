import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { FormulaForm } from '@/hooks/useFormulaForm';
import { useFormulaPreview } from '@/hooks/useFormulaPreview';
import { TopFive } from '@/lib/components/formulas/TopFive';

interface Props {
  formulaId: string;
  form: FormulaForm;
}

export function DraftPreview({ formulaId, form }: Props): ReactNode {
  const terms = useWatch({ control: form.control, name: 'terms' });
  const preview = useFormulaPreview(terms, formulaId);
  return <TopFive isDense {...preview} />;
}
