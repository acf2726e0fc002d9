import type { FoodGroup } from '@/lib/nutrition/food';
import { GROUP_COLORS } from '@/lib/theme/groupColors';
import { useTheme } from '@/lib/theme/themeContext';

export function useGroupColor(): (group: FoodGroup) => string {
  const { isDark } = useTheme();
  return (group) => GROUP_COLORS[group][isDark ? 'dark' : 'light'];
}
