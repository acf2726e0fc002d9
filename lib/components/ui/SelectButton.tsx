import type { ReactNode } from 'react';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { DENSE_PADDING, radius } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  label: string;
  onPress: () => void;
}

/** Shows the current choice and opens its picker. */
export function SelectButton({ text, ...touchableProps }: Props): ReactNode {
  return (
    <Touchable style={useStyles().button} {...touchableProps}>
      <AppText variant="heading" tone="strong" style={layoutStyles.fill}>
        {text}
      </AppText>
      <Icon name="chevron-down" tone="accent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: DENSE_PADDING,
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: radius.control,
    backgroundColor: theme.field,
  },
}));
