import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';

import { useTransitionMs } from '@/lib/components/ui/useTransitionMs';
import { TRANSITION_MS } from '@/lib/theme/tokens';

import { renderOnPhone } from './renderOnPhone';

function TransitionDuration() {
  return <Text testID="duration">{useTransitionMs()}</Text>;
}

it.each([
  [true, 0],
  [false, TRANSITION_MS],
])('with reduced motion %s, a transition takes %d ms', async (isReduced, expectedMs) => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isReduced);

  await renderOnPhone(<TransitionDuration />);

  expect(screen.getByTestId('duration')).toHaveTextContent(String(expectedMs));
});
