import { createBaseName } from '@/lib/export/createBaseName';
import type { ExportFile } from '@/lib/export/exportFile';
import { saveToDirectory } from '@/lib/export/saveToDirectory';
import { shareFile } from '@/lib/export/shareFile';
import { getBackupData } from '@/lib/state/backupActions';
import { validateDeferredRecords } from '@/lib/state/invalidRecordActions';
import { showToast } from '@/lib/state/toastStore';
import { InvalidBackupError } from '@/lib/user/backup/backupFormat';
import { SIZE_LIMIT_TEXT } from '@/lib/user/backup/describeFileFault';
import { formatBackup } from '@/lib/user/backup/formatBackup';
import { selectRecipeData } from '@/lib/user/recipeDependencies';
import type { UserFormula } from '@/lib/user/records/formulaKind';
import type { UserRecipe } from '@/lib/user/records/recipeKind';
import { EMPTY_USER_DATA, type UserData } from '@/lib/user/userData';

import { useScreenAction } from './useAsyncAction';
import { EXPORT_FAILURE_MESSAGE } from './useShareFile';

interface BackupActions {
  shareBackup: () => void;
  saveBackupToDirectory: () => void;
  shareFormula: (formula: UserFormula) => void;
  /** The file also holds the recipes and own foods that `recipe` needs. */
  shareRecipe: (recipe: UserRecipe) => void;
}

function describeFailure(error: unknown): string {
  return error instanceof InvalidBackupError
    ? `A backup holds at most ${SIZE_LIMIT_TEXT}, and you have more. Delete what you do not need, then back up.`
    : EXPORT_FAILURE_MESSAGE;
}

function createBackupFile(nameParts: readonly string[], data: UserData): ExportFile {
  const now = new Date();
  return {
    baseName: createBaseName(nameParts, now),
    type: 'json',
    content: formatBackup(data, now),
  };
}

/** One invalid record would make the whole file unrestorable. */
async function createFullBackupFile(): Promise<ExportFile> {
  await validateDeferredRecords();
  return createBackupFile(['backup'], getBackupData());
}

async function saveBackupToDirectory(): Promise<void> {
  const isSaved = await saveToDirectory(await createFullBackupFile());
  if (isSaved) showToast('Backup saved.');
}

function shareFormula(formula: UserFormula): Promise<void> {
  const data = { ...EMPTY_USER_DATA, formulas: [formula] };
  return shareFile(createBackupFile(['formula', formula.name], data));
}

function shareRecipe(recipe: UserRecipe): Promise<void> {
  const data = selectRecipeData(getBackupData(), [recipe]);
  return shareFile(createBackupFile(['recipe', recipe.name], data));
}

export function useBackup(): BackupActions {
  const runAction = useScreenAction(describeFailure);
  return {
    shareBackup: () => runAction(async () => shareFile(await createFullBackupFile())),
    saveBackupToDirectory: () => runAction(saveBackupToDirectory),
    shareFormula: (formula) => runAction(() => shareFormula(formula)),
    shareRecipe: (recipe) => runAction(() => shareRecipe(recipe)),
  };
}
