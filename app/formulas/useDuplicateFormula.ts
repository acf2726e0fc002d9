import { useScreenAction } from '@/hooks/useAsyncAction';
import type { FormulaDraft } from '@/lib/nutrition/scores/formula';
import { duplicateFormula } from '@/lib/state/formulaActions';
import { WRITE_FAILURE_MESSAGE } from '@/lib/state/toastStore';

import { useAppNavigation } from '../navigation/useAppNavigation';

/** Returns a function that saves a copy of a formula and opens it in the editor. */
export function useDuplicateFormula(): (formula: FormulaDraft) => void {
  const { replaceFormula } = useAppNavigation();
  const runAction = useScreenAction(WRITE_FAILURE_MESSAGE);
  return (formula) => runAction(async () => replaceFormula(await duplicateFormula(formula)));
}
