import { TextInput, type ScrollView } from 'react-native';

/** Leaves room for the field's error line. */
const BOTTOM_MARGIN = 40;

/** Scrolls the focused input back into view after the keyboard has shrunk `scrollView`. */
export function revealFocusedInput(scrollView: ScrollView | null | undefined): void {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView) return;
  const viewport = scrollView.getNativeScrollRef();
  if (!viewport?.contains(input)) return;

  const inputBottom = input.getBoundingClientRect().bottom + BOTTOM_MARGIN;
  const hiddenHeight = inputBottom - viewport.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) scrollView.scrollTo({ y: viewport.scrollTop + hiddenHeight });
}
