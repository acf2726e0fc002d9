import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { launchAndAcceptDisclaimer, pressControl } from './launchApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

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
    await screen.findByLabelText(/Cereal, toasted/);
    const initialTexts = listTexts();
    // On both platforms a dismissed share sheet resolves without a value.
    jest.mocked(shareAsync).mockResolvedValue();

    await pressControl('Export CSV');

    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
    expect(listTexts()).toEqual(initialTexts);
  });

  it('shows a toast and shares nothing when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    await pressControl('Export CSV');

    expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
