import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from '@/lib/theme/themeContext';
import { DENSE_PADDING, radius, spacing, TOUCH_TARGET } from '@/lib/theme/tokens';
import { textStyles } from '@/lib/theme/typography';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  prefix?: ReactNode;
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The outlined box that text and search fields share. */
export function InputBox({
  label,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      {prefix}
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.text.muted}
        cursorColor={theme.accentFill}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        // With this hint, iOS adds a Done bar above the number pads, which have no return key.
        enterKeyHint={inputProps.multiline ? undefined : 'done'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {suffix}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: DENSE_PADDING,
    borderWidth: 1.5,
    borderColor: theme.outline,
    borderRadius: radius.control,
    backgroundColor: theme.field,
  },
  focused: { borderColor: theme.accentFill },
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingVertical: 10,
    paddingRight: spacing.sm,
    color: theme.text.strong,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
