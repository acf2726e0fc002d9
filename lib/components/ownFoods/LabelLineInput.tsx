import type { ReactNode } from 'react';
import { View } from 'react-native';

import { splitAmount } from '@/lib/nutrition/parseAmount';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { ErrorText } from '../ui/ErrorText';
import { InputBox, type InputBoxProps } from '../ui/InputBox';
import { AMOUNT_INPUT_PROPS } from '../ui/TextField';

const INPUT_WIDTH = 124;

interface Props extends Omit<InputBoxProps, 'label' | 'prefix' | 'suffix'> {
  name: string;
  unit: string;
  depth: number;
  /** How the text is understood. */
  note: string | null;
  error: string | undefined;
}

/** One line of a nutrition label, with a field in place of its figure. */
export function LabelLineInput({
  name,
  unit,
  depth,
  note,
  error,
  ...inputProps
}: Props): ReactNode {
  const styles = useStyles();
  const { isSingleColumn, fontScale } = useLayout();
  const hasTypedUnit = splitAmount(inputProps.value ?? '').unitText !== '';
  return (
    <View style={styles.line}>
      <View style={!isSingleColumn && layoutStyles.row}>
        <View
          style={[!isSingleColumn && layoutStyles.fill, { paddingLeft: depth * DENSE_PADDING }]}
        >
          <AppText
            variant={depth === 0 ? 'bodyStrong' : 'body'}
            tone={depth === 0 ? 'strong' : 'body'}
          >
            {name}
          </AppText>
          <Caption tone="accent">{error ? null : note}</Caption>
        </View>
        <View style={!isSingleColumn && { width: INPUT_WIDTH * fontScale }}>
          <InputBox
            label={name.includes(`(${unit})`) ? name : `${name} (${unit})`}
            suffix={
              !hasTypedUnit && (
                <AppText tone="muted" style={styles.unit}>
                  {unit}
                </AppText>
              )
            }
            {...AMOUNT_INPUT_PROPS}
            {...inputProps}
          />
        </View>
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  line: {
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: theme.raised,
  },
  unit: { marginLeft: -spacing.sm, paddingRight: DENSE_PADDING },
}));
