import { act, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createStandInProviders } from '@/dev/createStandInProviders';

import { launchAndAcceptDisclaimer, launchApp, pressControl } from './launchApp';
import { launchWithUserData } from './launchWithUserData';

const CHART_URL = 'pith://rankings?by=protein&against=sodium';

/** Opens the card of the one point in the plot's top left corner. */
async function openChickenCard(): Promise<void> {
  await launchAndAcceptDisclaimer({ url: `${CHART_URL}&groups=meat` });
  await screen.findByRole('img', { name: /^Protein against sodium/ });
  await act(async () =>
    fireGestureHandler(getByGestureTestId('plot-tap'), [{ state: State.ACTIVE, x: 25, y: 25 }])
  );
}

function listMarkedNames(): string[] {
  return screen
    .getAllByTestId(/^marked-row-/)
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

it('switches from the list to a chart against energy', async () => {
  await launchAndAcceptDisclaimer();

  await pressControl('Chart');

  expect(
    await screen.findByRole('img', { name: /^Protein against energy: a chart of 16 foods/ })
  ).toBeOnTheScreen();
});

it('lists the Pareto front for screen readers', async () => {
  await launchAndAcceptDisclaimer({ url: CHART_URL });

  await screen.findByLabelText('Chicken breast, roasted, Protein 31 g, Sodium 75 mg');

  expect(listMarkedNames()).toEqual(['Chicken breast', 'Tuna', 'Almonds', 'Orange']);
});

it('lists a favourite after the front', async () => {
  await launchWithUserData(CHART_URL, {
    favourites: [{ foodId: 'sample-9', createdAt: '2026-01-01T00:00:00.000Z' }],
  });

  await screen.findByText('Your favourites · 1 food');

  expect(listMarkedNames().pop()).toBe('Ham');
});

it('reverses the wanted direction of the second nutrient', async () => {
  await launchAndAcceptDisclaimer({ url: `${CHART_URL}&groups=meat` });

  await pressControl('Sodium: less is better');
  await screen.findByText(/both more protein and more sodium/);

  expect(listMarkedNames()).toEqual(['Chicken breast', 'Ham']);
});

it('keeps a selected second nutrient through the list and a restart', async () => {
  const providers = createStandInProviders();
  await launchAndAcceptDisclaimer({ providers, url: CHART_URL });
  await pressControl(/^Plot against Sodium/);
  await pressControl(/^Fiber/);
  await pressControl('List');
  await screen.findByLabelText(/^Rank 1, Chicken/);
  await screen.unmountAsync();

  await launchApp({ providers });
  await pressControl('Chart');

  expect(await screen.findByLabelText(/^Plot against Fiber/)).toBeOnTheScreen();
});

it('lists the foods that lack the second value', async () => {
  await launchAndAcceptDisclaimer({ url: 'pith://rankings?by=protein&against=fiber' });

  await pressControl('19 foods plotted, 1 not measured for fiber');

  expect(await screen.findByLabelText(/^Shrimp.*No value for fiber/)).toBeOnTheScreen();
});

it('opens an unplotted food for the life stage of the link', async () => {
  await launchAndAcceptDisclaimer({
    url: 'pith://rankings?by=protein&against=fiber&stage=pregnancy-19-30',
  });
  await pressControl(/1 not measured for fiber$/);

  await pressControl(/^Shrimp.*No value for fiber/);

  expect(await screen.findByText(/^For the life stage/)).toBeOnTheScreen();
});

it('offers another nutrient if no food has the second value', async () => {
  await launchAndAcceptDisclaimer({ url: 'pith://rankings?by=protein&against=fiber&with=shrimp' });

  expect(await screen.findByLabelText('Choose another nutrient')).toBeOnTheScreen();
});

it('shows that a slow second nutrient is loading', async () => {
  const providers = createStandInProviders();
  const repository = await providers.catalogInstaller.open();
  providers.catalogInstaller.open = async () => ({
    ...repository,
    loadColumn: (id) => (id === 'fiber' ? new Promise(() => {}) : repository.loadColumn(id)),
  });
  await launchAndAcceptDisclaimer({ providers, url: CHART_URL });

  await pressControl(/^Plot against Sodium/);
  await pressControl(/^Fiber/);

  expect(await screen.findByLabelText('Plot against Fiber, Loading…')).toBeOnTheScreen();
});

it('shows both values of a tapped food', async () => {
  await openChickenCard();

  expect(screen.getByTestId('point-card')).toHaveTextContent(
    /Chicken breast.*31 g protein.*75 mg sodium/
  );
});

it('opens a tapped food', async () => {
  await openChickenCard();

  await pressControl('Open Chicken breast');

  expect(await screen.findByTestId('favourite')).toBeOnTheScreen();
});

it('adds a tapped food to Compare', async () => {
  await openChickenCard();

  await pressControl('Add to Compare');

  expect(await screen.findByLabelText('Open Compare')).toBeOnTheScreen();
});

it('returns to the whole chart after a pinch', async () => {
  await launchAndAcceptDisclaimer({ url: CHART_URL });
  await screen.findByRole('button', { name: 'Show the whole chart', disabled: true });
  await act(async () =>
    fireGestureHandler(getByGestureTestId('plot-pinch'), [{ scale: 1 }, { scale: 1 }, { scale: 3 }])
  );
  await screen.findByRole('button', { name: 'Show the whole chart', disabled: false });

  await pressControl('Show the whole chart');

  expect(await screen.findByRole('button', { name: 'Zoom out', disabled: true })).toBeOnTheScreen();
});

it('activates the pinch at the second touch, on Android only', async () => {
  await launchAndAcceptDisclaimer({ url: CHART_URL });
  await screen.findByRole('button', { name: 'Show the whole chart' });
  const stateManager = { activate: jest.fn() };

  getByGestureTestId('plot-pinch').handlers.onTouchesDown({ numberOfTouches: 2 }, stateManager);

  expect(stateManager.activate).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('locates the focused food of a pushed ranking', async () => {
  await launchAndAcceptDisclaimer({
    url: 'pith://ranking?by=protein&against=sodium&food=sample-9',
  });
  await screen.findByRole('img', { name: /^Protein against sodium/ });

  await pressControl('Go to it');

  expect(within(screen.getByTestId('point-card')).getByText('Ham')).toBeOnTheScreen();
});
