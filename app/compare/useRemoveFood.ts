import { useCatalog } from '@/hooks/useCatalog';
import {
  clearSlot,
  restoreEntry,
  SLOTS,
  type CompareView,
  type CompareViewUpdate,
  type Slot,
} from '@/lib/nutrition/compare/compareView';
import { showUndoToast } from '@/lib/state/toastStore';

/** Returns a function that removes a slot's food and offers to undo that. */
export function useRemoveFood(
  view: CompareView,
  onChange: (update: CompareViewUpdate) => void
): (slot: Slot) => void {
  const { findFood } = useCatalog();
  return (slot) => {
    const entry = view.entries[SLOTS.indexOf(slot)];
    if (!entry) return;
    onChange((current) => clearSlot(current, slot));
    showUndoToast(`Removed ${findFood(entry.foodId)?.title ?? entry.foodId}.`, () =>
      onChange((current) => restoreEntry(current, slot, entry))
    );
  };
}
