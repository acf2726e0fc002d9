import { renderAsync, screen } from '@testing-library/react-native';

import { ValueBar } from '@/lib/components/ui/ValueBar';
import { ThemeProvider } from '@/lib/theme/ThemeProvider';

function listNativeProps(viewName: string) {
  return screen.UNSAFE_root.findAll((node) => node.type === viewName).map((node) => node.props);
}

it("gives each bar a gradient id that its native rectangle's fill references", async () => {
  await renderAsync(
    <ThemeProvider isDark>
      <ValueBar isDiverging fraction={0.5} />
      <ValueBar isDiverging fraction={-0.5} />
    </ThemeProvider>
  );

  const gradientIds = listNativeProps('RNSVGLinearGradient').map((props) => props.name);
  const referencedIds = listNativeProps('RNSVGRect').map((props) => props.fill.brushRef);
  expect(new Set(gradientIds).size).toBe(2);
  expect(referencedIds).toEqual(gradientIds);
});
