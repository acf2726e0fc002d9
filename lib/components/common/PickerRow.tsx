import type { ComponentProps, ReactNode } from 'react';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { radius, spacing } from '@/lib/theme/tokens';

import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

interface Props extends ComponentProps<typeof ListRow> {
  isSelected?: boolean;
}

/** A row on its own card, for virtualised lists. */
export function PickerRow({ isSelected, ...rowProps }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Panel isFlush style={[styles.card, isSelected && styles.selected]}>
      <ListRow endIcon={isSelected ? 'checkmark-circle' : undefined} {...rowProps} />
    </Panel>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { marginBottom: spacing.xs, borderRadius: radius.control },
  selected: { borderColor: theme.accentFill },
}));
