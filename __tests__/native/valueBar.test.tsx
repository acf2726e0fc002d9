import { screen } from '@testing-library/react-native';

import { ValueBar } from '@/lib/components/ui/ValueBar';
import { gradients } from '@/lib/theme/themes';

import { renderOnPhone } from './renderOnPhone';

function getFill() {
  return screen.getByTestId('bar-fill', { includeHiddenElements: true });
}

it('grows past its first width', async () => {
  await renderOnPhone(<ValueBar fraction={0.25} />);

  await screen.rerenderAsync(<ValueBar fraction={1} />);

  expect(getFill()).toHaveStyle({ width: '100%', backgroundColor: gradients.primary[0] });
});

it('has no child that could cache its first size', async () => {
  await renderOnPhone(<ValueBar fraction={0.25} />);

  expect(getFill()).toBeEmptyElement();
});

it('draws a negative value from the right end', async () => {
  await renderOnPhone(<ValueBar fraction={-0.5} />);

  expect(getFill()).toHaveStyle({
    left: '50%',
    width: '50%',
    backgroundColor: gradients.negative[0],
  });
});
