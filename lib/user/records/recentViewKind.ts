import { z } from 'zod';

import { foodIdSchema, timestampSchema } from './fieldSchemas';
import type { RecordKind } from './recordKind';

const MAX_RECENT_VIEW_COUNT = 20;

const schema = z.object({ foodId: foodIdSchema, viewedAt: timestampSchema });

export type RecentView = z.infer<typeof schema>;

/**
 * Keeps the first views, and backdates any whose time is not before its predecessor's. The stored
 * order is then that of `views`, whichever clocks set their times.
 */
function fixOrder(views: readonly RecentView[]): RecentView[] {
  let previousMs = Infinity;
  return views.slice(0, MAX_RECENT_VIEW_COUNT).map((view) => {
    const viewedMs = Date.parse(view.viewedAt);
    previousMs = Math.min(viewedMs, previousMs - 1);
    if (previousMs === viewedMs) return view;
    return { ...view, viewedAt: new Date(previousMs).toISOString() };
  });
}

/** Returns `views` with `view` in front. */
export function prependRecentView(views: readonly RecentView[], view: RecentView): RecentView[] {
  return fixOrder([view, ...views.filter(({ foodId }) => foodId !== view.foodId)]);
}

export const recentViewKind: RecordKind<RecentView> = {
  schema,
  getKey: (view) => view.foodId,
  getSortKey: (view) => view.viewedAt,
  /** Incoming views fill the room that the device's own leave. */
  mergeRecords(currentViews, incomingViews) {
    const currentIds = new Set(currentViews.map((view) => view.foodId));
    const missingViews = incomingViews.filter((view) => !currentIds.has(view.foodId));
    return fixOrder([...currentViews, ...missingViews])
      .slice(currentViews.length)
      .map((view) => ({ incoming: view, stored: view }));
  },
  firstBackupVersion: 1,

  noun: 'recently viewed food',
  getLabel: ({ foodId }, { getFoodName }) => getFoodName(foodId),
};
