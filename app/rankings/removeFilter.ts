import type { ActiveFilter } from '@/lib/nutrition/ranking/activeFilters';
import type { ViewUpdate } from '@/lib/nutrition/ranking/viewChanges';
import { showUndoToast } from '@/lib/state/toastStore';

/** Removes `filter` through `updateView`, and offers to undo that. */
export function removeFilter(filter: ActiveFilter, updateView: (update: ViewUpdate) => void): void {
  updateView(filter.removal);
  showUndoToast(`Removed “${filter.label}”.`, () => updateView(filter.restoration));
}
