import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { launchAndAcceptDisclaimer, pressControl } from './launchApp';
import { listHostAncestors } from '../native/sheetGeometry';
import { advanceTime } from '../native/systemEvents';

it.each(['Rankings', 'Compare', 'Formulas', 'Search', 'Settings'])(
  'scrolls %s to the top when its active tab is tapped',
  async (tabName) => {
    await launchAndAcceptDisclaimer({ url: `pith://${tabName.toLowerCase()}` });
    await advanceTime(500);
    const scrollToMock = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await pressControl(tabName);
    await advanceTime(100);

    expect(scrollToMock).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  }
);

it("gives Search's list a parent of its own, in which its y is 0", async () => {
  await launchAndAcceptDisclaimer({ url: 'pith://search?q=kale' });
  await screen.findByTestId('search-row-sample-3');

  const [parent] = listHostAncestors(
    screen.UNSAFE_root.find((node) => 'ListHeaderComponent' in node.props)
  );

  expect(parent.children).toHaveLength(1);
});
