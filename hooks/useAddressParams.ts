import type { LinkParams } from '@/lib/nutrition/linkParams';

/** Keeps the browser's address equal to the screen's view. A phone has no address. */
export function useAddressParams(_params: LinkParams): void {}
