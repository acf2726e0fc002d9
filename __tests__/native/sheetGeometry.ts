import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { spacing } from '@/lib/theme/tokens';

import { FRAME, INSETS } from './renderOnPhone';
import { advanceTime } from './systemEvents';

type TestElement = ReturnType<typeof screen.getByText>;

export const CONTAINER_HEIGHT = FRAME.height - INSETS.top - spacing.lg;
export const ANIMATION_TIMEOUT_MS = 2000;

export function listHostAncestors(element: TestElement): TestElement[] {
  const { parent } = element;
  if (!parent) return [];
  return [...(typeof parent.type === 'string' ? [parent] : []), ...listHostAncestors(parent)];
}

/** Reports `heights` to the ancestors of `element` that measure themselves, innermost first. */
export async function reportHeights(element: TestElement, heights: number[]): Promise<void> {
  const ancestors = listHostAncestors(element).filter((ancestor) => ancestor.props.onLayout);
  for (const [index, height] of heights.entries()) {
    const event = { nativeEvent: { layout: { ...FRAME, height } }, persist: jest.fn() };
    await act(async () => ancestors[index].props.onLayout(event));
  }
}

/** Gives the open sheet the measurements that it waits for, and lets it slide in. */
export async function layOutSheet(): Promise<void> {
  await reportHeights(await screen.findByTestId('sheet-handle'), [12, CONTAINER_HEIGHT]);
  await advanceTime(ANIMATION_TIMEOUT_MS);
}

/** Returns the distance from the sheet's top edge to the bottom of the window. */
export function getSheetElevation(): number {
  const [, body] = listHostAncestors(screen.getByTestId('sheet-handle'));
  const [{ translateY }] = getAnimatedStyle(body).transform as { translateY: number }[];
  return CONTAINER_HEIGHT - translateY;
}
