import { fireEventAsync, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { ScreenContainer } from 'react-native-screens';

import { launchAndAcceptDisclaimer, pressControl } from './launchApp';
import { advanceTime } from '../native/systemEvents';

it.each(['Rankings', 'Compare', 'Formulas', 'Search', 'Settings'])(
  'scrolls %s to the top when its active tab is tapped',
  async (tabName) => {
    await launchAndAcceptDisclaimer({ url: `pith://${tabName.toLowerCase()}` });
    await advanceTime(500);
    const scrollToMock = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await pressControl(tabName);
    await advanceTime(100);

    expect(scrollToMock).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  }
);

it('deactivates a tab that is left before the next timer runs', async () => {
  await launchAndAcceptDisclaimer({ url: 'pith://formulas' });
  await pressControl('Settings');
  await advanceTime(100);

  await fireEventAsync.press(screen.getByLabelText('Formulas'));
  await fireEventAsync.press(screen.getByLabelText('Settings'));
  await advanceTime(100);

  const tabScreens = screen
    .UNSAFE_getByType(ScreenContainer)
    .findAll(({ type }) => String(type) === 'RNSScreen');
  expect(tabScreens.map(({ props }) => props.activityState)).toEqual([0, 2]);
});
