import type { ActiveFilter } from '@/lib/nutrition/ranking/activeFilters';
import type { ViewUpdate } from '@/lib/nutrition/ranking/viewChanges';
import { showToast } from '@/lib/state/toastStore';

/** Removes `filter` through `updateView`, and offers to undo that. */
export function removeFilter(filter: ActiveFilter, updateView: (update: ViewUpdate) => void): void {
  updateView(filter.removal);
  showToast(`Removed “${filter.label}”.`, {
    label: 'Undo',
    onPress: () => updateView(filter.restoration),
  });
}
