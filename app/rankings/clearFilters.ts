import type { RankingView } from '@/lib/nutrition/ranking/rankingView';
import {
  getClearingChanges,
  getRestoringChanges,
  type ViewUpdate,
} from '@/lib/nutrition/ranking/viewChanges';
import { showUndoToast } from '@/lib/state/toastStore';

/** Clears the filters of `view` through `updateView`, and offers to undo that. */
export function clearFilters(view: RankingView, updateView: (update: ViewUpdate) => void): void {
  updateView(getClearingChanges);
  showUndoToast('Cleared the filters.', () =>
    updateView((currentView) => getRestoringChanges(currentView, view))
  );
}
