import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { shareFile } from '@/lib/export/shareFile';
import { useCompareStore } from '@/lib/state/compareStore';

import { createDeferred } from './createDeferred';
import { createSpyableProviders } from './createSpyableProviders';
import { findNutrientRow } from './findNutrientRow';
import { launchAndAcceptDisclaimer, pressControl } from './launchApp';

jest.mock('@/lib/export/shareFile');

/** Raw spinach: 3 g of protein per 100 g, and an 80 g serving. */
const SPINACH_URL = 'pith://food/sample-1';

async function typePortion(text: string, options?: { skipBlur: boolean }): Promise<void> {
  const input = await screen.findByTestId('portion-input');
  await userEvent.type(input, '{Backspace}'.repeat(input.props.value.length) + text, options);
}

async function openHandoutSheet(): Promise<void> {
  await pressControl('Export');
  await pressControl(/^Share as PDF/);
}

async function createHandoutHtml(): Promise<string> {
  await pressControl('Create PDF');
  return jest.mocked(shareFile).mock.lastCall![0].content;
}

describe('the portion field', () => {
  beforeEach(() => launchAndAcceptDisclaimer({ url: `${SPINACH_URL}?grams=200` }));

  it.each([
    ['1,000', '30 g'],
    ['1/2', '15 mg'],
    ['4 oz', '3.4 g'],
  ])('applies "%s" while it is typed', async (text, expectedProtein) => {
    await typePortion(text, { skipBlur: true });
    expect(await findNutrientRow('protein')).toHaveAccessibleName(
      new RegExp(` ${expectedProtein} in the portion`)
    );
  });

  it.each(['25000', '10²', '4 cups'])('keeps the previous portion for "%s"', async (text) => {
    await typePortion(text);
    expect(await screen.findByText(/Still showing 200 g/)).toBeOnTheScreen();
    expect(await findNutrientRow('protein')).toHaveAccessibleName(/ 6 g in the portion/);
  });

  it('keeps the previous portion in the handout after an invalid entry', async () => {
    await typePortion('25000', { skipBlur: true });
    await openHandoutSheet();
    expect(await createHandoutHtml()).toContain('In 200 g');
  });

  it('restores the portion when it is left empty', async () => {
    await typePortion('');
    expect(screen.getByTestId('portion-input')).toHaveDisplayValue('200');
  });

  it('replaces an invalid entry with a selected measure', async () => {
    await typePortion('25000');
    await pressControl('1 helping (80 g)');
    expect(screen.getByTestId('portion-input')).toHaveDisplayValue('80');
  });
});

describe('the nutrient table', () => {
  it('expands the minor nutrients of a row', async () => {
    await launchAndAcceptDisclaimer({ url: SPINACH_URL });
    await findNutrientRow('fiber');
    expect(screen.queryByTestId('nutrient-row-net-carbs')).toBeNull();

    await pressControl('Show 1 more under Carbohydrate');

    expect(await findNutrientRow('net-carbs')).toBeOnTheScreen();
  });

  it('opens expanded for nutrients=all', async () => {
    await launchAndAcceptDisclaimer({ url: `${SPINACH_URL}?nutrients=all` });
    expect(await findNutrientRow('net-carbs')).toBeOnTheScreen();
  });

  it('filters to a folded nutrient', async () => {
    await launchAndAcceptDisclaimer({ url: SPINACH_URL });
    await userEvent.type(await screen.findByLabelText('Filter nutrients'), 'net carb');
    await findNutrientRow('net-carbs');
    expect(screen.getByTestId(/^nutrient-row-/)).toHaveAccessibleName(/^Net carbs/);
  });

  it("shows a withheld value with the source's figure and the reason", async () => {
    const { providers, repository } = await createSpyableProviders();
    const food = (await repository.get('sample-1'))!;
    jest.spyOn(repository, 'findCachedProfile').mockReturnValue({
      ...food,
      values: new Map([...food.values].filter(([id]) => id !== 'fat')),
      withheldValues: new Map([['fat', { amount: 50, reason: 'It exceeds the dry matter.' }]]),
    });
    await launchAndAcceptDisclaimer({ providers, url: SPINACH_URL });

    expect(await findNutrientRow('fat')).toHaveTextContent(
      /Withheld.*50 g per 100 g\. It exceeds the dry matter\./
    );
  });
});

describe('the handout sheet', () => {
  beforeEach(async () => {
    await launchAndAcceptDisclaimer({ url: SPINACH_URL });
    await openHandoutSheet();
  });

  it('leaves out an unchecked row', async () => {
    await userEvent.press(await screen.findByRole('checkbox', { name: /^Vitamin C/ }));
    expect(await createHandoutHtml()).not.toContain('Vitamin C');
  });

  it('cannot create a handout without rows', async () => {
    await pressControl('Untick all');
    expect(screen.getByLabelText('Create PDF')).toBeDisabled();
  });

  it('is busy until the file has been shared', async () => {
    const sharing = createDeferred();
    jest.mocked(shareFile).mockReturnValueOnce(sharing.promise);
    await pressControl('Create PDF');
    expect(screen.getByLabelText('Create PDF')).toBeBusy();

    await act(async () => sharing.resolve());
    await waitFor(() => expect(screen.getByLabelText('Create PDF')).not.toBeBusy());
  });
});

describe('a comparison opened from a food', () => {
  beforeEach(async () => {
    await launchAndAcceptDisclaimer({ url: SPINACH_URL });
    await pressControl('Compare with…');
    await userEvent.paste(await screen.findByTestId('search-input'), 'kale');
    await userEvent.press(await screen.findByTestId('search-row-sample-3'));
    await screen.findByLabelText(/^Food B: Kale, raw/);
  });

  it('goes back to the open picker', async () => {
    await pressControl('Back');
    expect(await screen.findByTestId('search-input')).toHaveDisplayValue('kale');
  });

  it("leaves the tab's comparison unchanged", async () => {
    await pressControl('Swap foods');
    await screen.findByLabelText(/^Food A: Kale, raw/);
    expect(useCompareStore.getState()).toEqual(useCompareStore.getInitialState());
  });
});
