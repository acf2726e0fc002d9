import type { Serving } from '../food';
import type { CompareBasis } from './compareBasis';

export const SLOTS = ['A', 'B', 'C', 'D', 'E', 'F'] as const;
export type Slot = (typeof SLOTS)[number];

export const MIN_SLOT_COUNT = 2;

export interface SlotEntry {
  foodId: string;
  /** Null selects the food's own serving. */
  portion: Serving | null;
}

export interface FoodSort {
  nutrientId: string;
  order: 'desc' | 'asc';
}

export interface CompareView {
  /** Two to six entries, in the order of `SLOTS`. Only a list of two can have an empty one. */
  entries: readonly (SlotEntry | null)[];
  basis: CompareBasis;
  significantOnly: boolean;
  /** Orders the table's columns if there are more than two. The foods keep their slots. */
  sort: FoodSort | null;
}

export type CompareViewUpdate = (view: CompareView) => CompareView;

export function listFoodIds({ entries }: CompareView): string[] {
  return entries.flatMap((entry) => entry?.foodId ?? []);
}

/** Pads `entries` to two slots, and closes the gaps in a longer list. */
export function normalizeEntries(entries: CompareView['entries']): CompareView['entries'] {
  const kept = entries.length > MIN_SLOT_COUNT ? entries.filter(Boolean) : entries;
  return kept.length >= MIN_SLOT_COUNT ? kept : [kept[0] ?? null, null];
}

function setEntry(view: CompareView, slot: Slot, entry: SlotEntry | null): CompareView {
  const changedEntries = [...view.entries];
  changedEntries[SLOTS.indexOf(slot)] = entry;
  const entries = normalizeEntries(changedEntries);
  return { ...view, entries, sort: entries.length > MIN_SLOT_COUNT ? view.sort : null };
}

/** Returns `view` itself if the food is already in a slot. */
export function fillSlot(view: CompareView, slot: Slot, foodId: string): CompareView {
  if (listFoodIds(view).includes(foodId)) return view;
  return setEntry(view, slot, { foodId, portion: null });
}

export function clearSlot(view: CompareView, slot: Slot): CompareView {
  return setEntry(view, slot, null);
}

/** Reverses `clearSlot`, unless the food has been added again or the slots are full. */
export function restoreEntry(view: CompareView, slot: Slot, entry: SlotEntry): CompareView {
  const foodIds = listFoodIds(view);
  if (foodIds.includes(entry.foodId) || foodIds.length === SLOTS.length) return view;
  const entries = [...view.entries];
  entries.splice(SLOTS.indexOf(slot), 0, entry);
  return { ...view, entries: normalizeEntries(entries) };
}

export function setPortion(view: CompareView, foodId: string, portion: Serving): CompareView {
  const entries = view.entries.map((entry) =>
    entry?.foodId === foodId ? { foodId, portion } : entry
  );
  return { ...view, entries };
}

export function swapSlots(view: CompareView): CompareView {
  return { ...view, entries: [...view.entries].reverse() };
}

/** Steps through highest first, lowest first and slot order. */
export function cycleSort(view: CompareView, nutrientId: string): CompareView {
  if (view.sort?.nutrientId !== nutrientId) return { ...view, sort: { nutrientId, order: 'desc' } };
  return { ...view, sort: view.sort.order === 'desc' ? { nutrientId, order: 'asc' } : null };
}

/** Returns the first slot without an available food, or undefined if all six have one. */
export function findFreeSlot(
  { entries }: CompareView,
  hasFood: (foodId: string) => boolean
): Slot | undefined {
  return SLOTS.find((_, index) => {
    const entry = entries[index];
    return !entry || !hasFood(entry.foodId);
  });
}
