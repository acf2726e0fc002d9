import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { launchAndAcceptDisclaimer, pressControl } from './launchApp';
import { launchWithUserData } from './launchWithUserData';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('a fresh install', () => {
  beforeEach(() => launchAndAcceptDisclaimer());

  it('lists each everyday food once', async () => {
    expect(await screen.findByText('16 foods ranked')).toBeOnTheScreen();
  });

  it('lists every form of every food after one tap on All foods', async () => {
    await pressControl('All foods');

    expect(await screen.findByText('20 foods ranked')).toBeOnTheScreen();
  });

  it("opens a food's forms with their range", async () => {
    await pressControl('Rank by Protein');
    await pressControl('Vitamin C');
    await pressControl('2 forms of Spinach');

    expect(await screen.findByText('10–50 mg')).toBeOnTheScreen();
  });
});

it('removes the partial-data heading when "Mix in partial" is switched on', async () => {
  await launchAndAcceptDisclaimer({ url: 'pith://rankings?preset=heart-health&groups=seafood' });
  await screen.findByRole('heading', { name: 'Partial data' });

  await userEvent.press(screen.getByRole('switch', { name: /^Mix in partial/ }));

  await screen.findByRole('switch', { name: /^Mix in partial/, checked: true });
  expect(screen.queryByRole('heading', { name: 'Partial data' })).toBeNull();
});

describe('the picker', () => {
  beforeEach(async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://rankings?by=protein&basis=dry' });
    await pressControl('Rank by Protein');
  });

  it('answers a question with everyday foods per serving', async () => {
    await pressControl('Strong bones');

    expect(
      await screen.findByLabelText(
        /^Rank 1, Cheddar, mature, 560 mg, per 1 helping.*43% of your day/
      )
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Everyday')).toBeChecked();
  });

  it('omits a question whose nutrient the catalog lacks', async () => {
    await screen.findByLabelText('More iron');

    expect(screen.queryByLabelText('More omega-3')).toBeNull();
  });

  it('returns to the selected basis after a nutrient that lacks it', async () => {
    await pressControl('Water');
    await pressControl('Rank by Water');
    await pressControl('Fiber');
    await screen.findByLabelText('Rank by Fiber');

    expect(screen.getByTestId('basis-dry')).toBeChecked();
  });

  it('ranks by a ratio of any two nutrients', async () => {
    await pressControl('Another ratio…');
    await pressControl('Rank by this ratio');

    expect(
      await screen.findByLabelText(/^Rank 1, Almonds, plain, 2.38,.*Fat 50 g, Protein 21 g/)
    ).toBeOnTheScreen();
  });
});

it('keeps a stored view that names no filter unfiltered', async () => {
  const value = { by: 'iron', basis: 'eaten' };
  await launchWithUserData('pith://rankings', {
    settings: [{ key: 'rankingView', value, updatedAt: '2026-01-01T00:00:00.000Z' }],
  });

  expect(await screen.findByText('20 foods ranked')).toBeOnTheScreen();
});

describe('a link', () => {
  it('names a formula that is not installed', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://rankings?formula=unknown' });

    expect(await screen.findByText(/Not applied.*formula=unknown/)).toBeOnTheScreen();
  });
});

describe('a pushed ranking', () => {
  beforeEach(() =>
    launchAndAcceptDisclaimer({ url: 'pith://ranking?by=iron&groups=meat&food=sample-1' })
  );

  it('names the filter that hides its food', async () => {
    expect(await screen.findByText('Hidden by “Meats”')).toBeOnTheScreen();
  });

  it("gives the food's rank once that filter is removed", async () => {
    await pressControl('Show it');

    expect(await screen.findByText('No. 6 of 20 · 2 mg')).toBeOnTheScreen();
  });

  it("leaves the tab's view unchanged", async () => {
    await pressControl('Show it');
    await pressControl('Back');

    expect(await screen.findByLabelText('Rank by Protein')).toBeOnTheScreen();
    expect(screen.getByText('16 foods ranked')).toBeOnTheScreen();
  });
});

describe('dry matter basis', () => {
  it('shows 50 mg of vitamin C at 90 g of moisture as 0.5%', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://rankings?by=vitamin-c&groups=vegetable' });
    await screen.findByLabelText(/Spinach, raw, 50 mg/);

    await userEvent.press(screen.getByTestId('basis-dry'));

    expect(await screen.findByLabelText(/Spinach, raw, 0.5%/)).toHaveTextContent(/0\.5%/);
  });

  it('leaves a food without a moisture value out of the ranking', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://rankings?groups=grain' });
    await screen.findByLabelText(/Cereal, toasted/);

    await userEvent.press(screen.getByTestId('basis-dry'));

    expect(await screen.findByText('1 food ranked')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Cereal, toasted/)).toBeNull();
  });

  it('shows "DMB unavailable" in the detail of that food', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://rankings?groups=grain' });

    await pressControl(/Cereal, toasted/);

    expect(await screen.findByText('Food detail')).toBeOnTheScreen();
    expect(await screen.findAllByText(/DMB unavailable/)).not.toHaveLength(0);
  });
});

describe('CSV export', () => {
  const FAILURE_MESSAGE = /^The file could not be written/;

  beforeEach(async () => {
    jest.mocked(shareAsync).mockReset();
    await launchAndAcceptDisclaimer({ url: 'pith://rankings?groups=grain' });
    await screen.findByText('2 foods ranked');
  });

  it('leaves the screen unchanged when the share is cancelled', async () => {
    const listTexts = () => screen.getAllByText(/./).map((element) => element.props.children);
    await screen.findByTestId('medal-gold');
    const initialTexts = listTexts();
    // On both platforms a dismissed share sheet resolves without a value.
    jest.mocked(shareAsync).mockResolvedValue();

    await pressControl('Export');
    await pressControl(/^Export CSV, The top 100/);

    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
    expect(listTexts()).toEqual(initialTexts);
  });

  it('shows a toast and shares nothing when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    await pressControl('Export');
    await pressControl(/^Export CSV, The top 100/);

    expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
