import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createStandInProviders } from '@/dev/createStandInProviders';
import { createMemoryUserStore } from '@/dev/memoryUserStore';

import { launchAndAcceptDisclaimer, pressControl } from './launchApp';

describe('a limit', () => {
  const LIMIT_TEXT = 'Sodium ≤ 140 mg per 100 g';

  beforeEach(async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://rankings?limits=sodium:max:140' });
    await pressControl('Filters, 1 on');
  });

  it('is restored by Undo after its removal', async () => {
    await pressControl(`Remove limit: ${LIMIT_TEXT}`);
    await screen.findByText('Show 20 foods');

    await userEvent.press(await screen.findByText('Undo'));

    expect(await screen.findByText('Show 16 foods')).toBeOnTheScreen();
  });

  it('does not carry its amount in mg over to a percentage', async () => {
    await pressControl(LIMIT_TEXT);

    await userEvent.press(await screen.findByTestId('limit-basis-dry'));

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it('has its amount again on a basis with the same unit', async () => {
    await pressControl(LIMIT_TEXT);

    await userEvent.press(await screen.findByTestId('limit-basis-dry'));
    await userEvent.press(screen.getByTestId('limit-basis-serving'));

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('140');
  });
});

it('offers Undo for a filter that is removed from an empty list', async () => {
  await launchAndAcceptDisclaimer({ url: 'pith://rankings?limits=protein:min:99' });
  await pressControl('Remove this filter');

  await userEvent.press(await screen.findByText('Undo'));

  expect(await screen.findByLabelText('Filters, 1 on')).toBeOnTheScreen();
});

describe('typing in a word filter', () => {
  let applyChanges: jest.SpyInstance;

  beforeEach(async () => {
    const userStore = createMemoryUserStore();
    await launchAndAcceptDisclaimer({ providers: createStandInProviders({ userStore }) });
    await pressControl('Filters');
    applyChanges = jest.spyOn(userStore, 'apply');
    await userEvent.type(await screen.findByLabelText('With these words'), 'kale, tuna');
  });

  it('updates the count without a write', async () => {
    await screen.findByText('Show 2 foods');

    expect(applyChanges).not.toHaveBeenCalled();
  });

  it('is applied with one write when the sheet closes', async () => {
    await pressControl('Close');

    await screen.findByText('2 foods ranked');
    await waitFor(() => expect(applyChanges).toHaveBeenCalledTimes(1));
  });
});
