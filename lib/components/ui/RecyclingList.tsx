export { FlashList as RecyclingList } from '@shopify/flash-list';

/** FlashList's own default on a phone. */
export const DEFAULT_DRAW_DISTANCE = 250;
