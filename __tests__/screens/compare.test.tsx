import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createDeferred } from './createDeferred';
import { createSpyableProviders } from './createSpyableProviders';
import { launchAndAcceptDisclaimer, pressControl } from './launchApp';

describe('Compare', () => {
  it('hides a 5% difference and keeps a 50% one under the significance filter', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://compare?a=sample-1&b=sample-3' });
    expect(await screen.findByTestId('nutrient-row-calcium')).toHaveTextContent(/5%/);

    fireEvent(screen.getByRole('switch', { name: 'Only differences ≥10%' }), 'valueChange', true);

    await waitFor(() => expect(screen.queryByTestId('nutrient-row-calcium')).toBeNull());
    expect(screen.getByTestId('nutrient-row-iron')).toHaveTextContent(/50%/);
  });

  it("fills a slot through a ranking row's screen reader action", async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://rankings?groups=seafood' });
    const row = await screen.findByLabelText(/Tuna, canned/);
    const [action] = row.props.accessibilityActions;
    expect(action.label).toBe('Add to Compare');

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
    await userEvent.press(await screen.findByText('Open Compare'));

    expect(await screen.findByLabelText('Food A: Tuna, canned')).toBeOnTheScreen();
  });

  it('disables the exports until the rows match the view', async () => {
    const { providers, repository } = await createSpyableProviders();
    await launchAndAcceptDisclaimer({ providers, url: 'pith://compare?a=sample-1&b=sample-3' });
    await screen.findByTestId('nutrient-row-calcium');
    const slowResponse = createDeferred();
    const { get: getFood } = repository;
    jest
      .spyOn(repository, 'get')
      .mockImplementation((id) => slowResponse.promise.then(() => getFood(id)));

    await pressControl('Swap foods');
    expect(screen.getByTestId('export-csv')).toBeDisabled();

    await act(async () => slowResponse.resolve());
    await waitFor(() => expect(screen.getByTestId('export-csv')).toBeEnabled());
  });

  it('names an invalid link parameter', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://compare?a=sample-1&b=sample-3&basis=wet' });
    expect(await screen.findByText(/Not applied.*“basis=wet”/)).toBeOnTheScreen();
  });
});
