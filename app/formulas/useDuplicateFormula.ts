import { useScreenAction } from '@/hooks/useAsyncAction';
import type { FormulaDraft } from '@/lib/nutrition/scores/formula';
import { duplicateFormula } from '@/lib/state/formulaActions';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';

import { useAppNavigation } from '../navigation/useAppNavigation';

/** Returns a function that saves a copy of a formula and opens it in the editor. */
export function useDuplicateFormula(): (formula: FormulaDraft) => void {
  const { replaceFormula } = useAppNavigation();
  const runAction = useScreenAction(describeWriteFailure);
  return (formula) => runAction(async () => replaceFormula(await duplicateFormula(formula)));
}
