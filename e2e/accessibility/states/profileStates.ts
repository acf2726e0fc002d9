import { pressButton, type StateVisitor } from '../stateVisitor';

export const PROFILE_STATES: Record<string, StateVisitor> = {
  async 'A profile'(page, checkState) {
    await page.goto('/rankings?by=best-for-you');
    await pressButton(page, 'Profile: Anyone');
    await pressButton(page, 'New profile');
    await page.getByLabel('Name', { exact: true }).fill('Mina');
    await page.getByLabel('Age', { exact: true }).fill('29');
    await page.getByRole('radio', { name: 'Female' }).click();
    await page.getByRole('radio', { name: 'Pregnant' }).click();
    await checkState('Pregnant or breastfeeding');
    await pressButton(page, 'Save profile');
    await checkState('check the label');
    await pressButton(page, 'Profile: Mina');
    await checkState('Who is this for?');
    await pressButton(page, /^Targets and details/);
    await checkState('Daily targets');
    await pressButton(page, /^Protein, 71 g/);
    await checkState('Amount a day');
  },
};
