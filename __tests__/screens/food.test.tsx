import { screen, userEvent } from '@testing-library/react-native';

import { useCompareStore } from '@/lib/state/compareStore';

import { launchAndAcceptDisclaimer, pressControl } from './launchApp';

describe('a comparison opened from a food', () => {
  beforeEach(async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://food/sample-1' });
    await pressControl('Compare with…');
    await userEvent.paste(await screen.findByLabelText('Search foods'), 'kale');
    await pressControl(/^Kale, raw/);
    await screen.findByLabelText('Food B: Kale, raw');
  });

  it('goes back to the food', async () => {
    await pressControl('Back');
    expect(await screen.findByText('Spinach, raw')).toBeOnTheScreen();
  });

  it("leaves the tab's comparison unchanged", async () => {
    await pressControl('Swap foods');
    await screen.findByLabelText('Food A: Kale, raw');
    expect(useCompareStore.getState().foodIds).toEqual({ A: null, B: null });
  });
});
