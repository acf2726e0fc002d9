import { screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { Appearance } from 'react-native';

import { launchAndAcceptDisclaimer, pressControl } from './launchApp';

const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');

beforeEach(async () => {
  await launchAndAcceptDisclaimer({ url: 'pith://settings' });
  await pressControl('Dark');
});

it("applies a forced theme to the system's own views", () => {
  expect(setColorSchemeSpy).toHaveBeenLastCalledWith('dark');
});

it("gives Android's navigation bar light buttons in the dark theme", () => {
  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('light');
});

it('follows the system again after System is chosen', async () => {
  await pressControl('System');

  expect(setColorSchemeSpy).toHaveBeenLastCalledWith('unspecified');
});
