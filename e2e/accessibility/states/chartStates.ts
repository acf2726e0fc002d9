import { pressButton, type StateVisitor } from '../stateVisitor';

export const CHART_STATES: Record<string, StateVisitor> = {
  async Chart(page, checkState) {
    await page.goto('/ranking?by=protein&against=sodium&groups=dairy&food=usda-01124');
    await checkState('No other food here');
    await pressButton(page, 'Go to it');
    await checkState('Add to Compare');
  },
};
