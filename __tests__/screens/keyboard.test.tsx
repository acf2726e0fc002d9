import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { launchAndAcceptDisclaimer, pressControl } from './launchApp';
import { FRAME } from '../native/renderOnPhone';
import { layOutSheet, listHostAncestors, reportHeights } from '../native/sheetGeometry';
import { hideKeyboard, KEYBOARD_HEIGHT, showKeyboard } from '../native/systemEvents';

afterEach(hideKeyboard);

it("keeps the formula editor's Save above the keyboard", async () => {
  await launchAndAcceptDisclaimer({ url: 'pith://formulas/new' });
  const saveButton = await screen.findByLabelText('Save');
  await reportHeights(saveButton, [FRAME.height]);

  await showKeyboard();

  const screenFrame = listHostAncestors(saveButton).find((ancestor) => ancestor.props.onLayout);
  expect(screenFrame).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

it("focuses the food picker's field once the sheet is in view", async () => {
  await launchAndAcceptDisclaimer({ url: 'pith://food/sample-3' });
  await pressControl('Compare with…');
  const focusMock = jest.mocked(TextInput.prototype.focus).mockClear();

  await layOutSheet();

  expect(focusMock.mock.contexts.map((input) => input.props.testID)).toEqual(['search-input']);
});
