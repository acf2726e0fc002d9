import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createDeferred } from './createDeferred';
import { createSpyableProviders } from './createSpyableProviders';
import { launchAndAcceptDisclaimer, pressControl } from './launchApp';
import { listHostAncestors } from '../native/sheetGeometry';

const PAIR_URL = 'pith://compare?a=sample-1&b=sample-3';
const TRIPLE_URL = 'pith://compare?foods=sample-1,sample-3,sample-4';

async function expectIronRow(pattern: RegExp): Promise<void> {
  await waitFor(() =>
    expect(screen.getByTestId('nutrient-row-iron')).toHaveAccessibleName(pattern)
  );
}

describe('two foods', () => {
  beforeEach(async () => {
    await launchAndAcceptDisclaimer({ url: PAIR_URL });
    await screen.findByTestId('nutrient-row-calcium');
  });

  it('hide a 5% difference and keep a 50% one under the significance filter', async () => {
    fireEvent(screen.getByRole('switch', { name: 'Only differences ≥10%' }), 'valueChange', true);

    await waitFor(() => expect(screen.queryByTestId('nutrient-row-calcium')).toBeNull());
    expect(screen.getByTestId('nutrient-row-iron')).toHaveTextContent(/50%/);
  });

  it("show an axis's raw values after a press on it", async () => {
    await pressControl(/^Iron axis/);
    expect(screen.getByTestId('radar-values')).toHaveTextContent(/^Iron.*2 mg.*1 mg$/);
  });

  it('have slot cards with an explicit solid border', () => {
    const [card] = listHostAncestors(screen.getByLabelText(/^Food A: /));
    expect(card).toHaveStyle({ borderStyle: 'solid' });
  });

  it('show a folded nutrient that matches the filter', async () => {
    fireEvent.changeText(screen.getByLabelText('Filter nutrients'), 'water');
    expect(await screen.findByTestId('nutrient-row-water')).toBeOnTheScreen();
    expect(screen.queryByTestId('nutrient-row-iron')).toBeNull();
  });

  it('take a third through "Add a food"', async () => {
    await pressControl('Add a food');
    fireEvent.changeText(await screen.findByTestId('search-input'), 'lentils');
    await userEvent.press(await screen.findByTestId('search-row-sample-4'));
    await expectIronRow(/Lentils 3 mg, highest; difference 66.7%/);
  });
});

describe('three foods', () => {
  beforeEach(() => launchAndAcceptDisclaimer({ url: TRIPLE_URL }));

  it('are sorted by a pressed row', async () => {
    await userEvent.press(await screen.findByTestId('nutrient-row-iron'));
    await expectIronRow(/Lentils.*Spinach.*Kale/);
  });

  it('draw a pressed food last on the radar', async () => {
    await pressControl(/^Spinach.*Bring forward/);
    const series = screen.getAllByTestId(/radar-series/, { includeHiddenElements: true });
    expect(series.at(-1)).toHaveProp('testID', 'radar-series-A');
  });

  it('lose a removed food', async () => {
    await pressControl('Remove Kale');
    await expectIronRow(/Spinach 2 mg; Lentils/);
  });

  it('regain a removed food on Undo', async () => {
    await pressControl('Remove Kale');
    await userEvent.press(await screen.findByText('Undo'));
    expect(await screen.findByLabelText('Food B: Kale, raw')).toBeOnTheScreen();
  });
});

describe('a typed portion', () => {
  async function typePortion(text: string): Promise<void> {
    await launchAndAcceptDisclaimer({ url: `${PAIR_URL}&basis=serving` });
    await pressControl(/^Portion of Spinach/);
    fireEvent.changeText(await screen.findByTestId('portion-input'), text);
  }

  it('changes the values of its own food', async () => {
    await typePortion('1/2 kg');
    await pressControl('Done');
    await expectIronRow(/Spinach 10 mg, highest; Kale 0.8 mg/);
  });

  it('cannot be confirmed while it is invalid', async () => {
    await typePortion('25000');
    expect(screen.getByLabelText('Done')).toBeDisabled();
  });
});

describe('Compare', () => {
  it('offers no seventh slot', async () => {
    await launchAndAcceptDisclaimer({ url: `${TRIPLE_URL},sample-5,sample-6,sample-7` });
    await screen.findByLabelText('Food F: Strawberries, raw');
    expect(screen.queryByLabelText('Add a food')).toBeNull();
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

  it.each(['export-csv', 'export-data'])(
    'disables %s until the rows match the view',
    async (testId) => {
      const { providers, repository } = await createSpyableProviders();
      await launchAndAcceptDisclaimer({ providers, url: PAIR_URL });
      await screen.findByTestId('nutrient-row-calcium');
      const slowResponse = createDeferred();
      const { get: getFood } = repository;
      jest.spyOn(repository, 'findCachedProfile').mockReturnValue(undefined);
      jest
        .spyOn(repository, 'get')
        .mockImplementation((id) => slowResponse.promise.then(() => getFood(id)));

      await pressControl('Swap foods');
      await userEvent.press(screen.getByTestId('export-menu'));
      expect(await screen.findByTestId(testId)).toBeDisabled();

      await act(async () => slowResponse.resolve());
      await waitFor(() => expect(screen.getByTestId(testId)).toBeEnabled());
    }
  );

  it('names an invalid link parameter', async () => {
    await launchAndAcceptDisclaimer({ url: `${PAIR_URL}&basis=wet` });
    expect(await screen.findByText(/Not applied.*“basis=wet”/)).toBeOnTheScreen();
  });
});
