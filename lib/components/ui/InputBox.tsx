import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from '@/lib/theme/themeContext';
import { DENSE_PADDING, radius, spacing, TOUCH_TARGET } from '@/lib/theme/tokens';
import { textStyles } from '@/lib/theme/typography';

import { SheetTextInput } from './keyboard/SheetTextInput';
import { SheetPhaseContext } from './overlay/sheetContext';
import { useImmediateValue } from './overlay/useImmediateValue';

/** Android's `selectTextOnFocus` selects again at the next resize, in the middle of typing. */
const HAS_RELIABLE_FOCUS_SELECTION = Platform.OS === 'web';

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
  value,
  onChangeText,
  autoFocus,
  selectTextOnFocus,
  ref,
  ...inputProps
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [text, changeText] = useImmediateValue(value, onChangeText);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  // A field in a sheet takes the focus once the sheet is in view.
  const sheetPhase = useContext(SheetPhaseContext);
  useEffect(() => {
    if (autoFocus && sheetPhase === 'open') inputRef.current?.focus();
  }, [autoFocus, sheetPhase]);

  const Input = sheetPhase ? SheetTextInput : TextInput;
  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      {prefix}
      <Input
        ref={inputRef}
        value={text}
        onChangeText={changeText}
        autoFocus={autoFocus && !sheetPhase}
        aria-label={label}
        placeholderTextColor={theme.text.muted}
        cursorColor={theme.accentFill}
        selectionColor={Platform.select({ ios: theme.accentFill })}
        selectTextOnFocus={selectTextOnFocus && HAS_RELIABLE_FOCUS_SELECTION}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        // With this hint, iOS adds a Done bar above the number pads, which have no return key.
        enterKeyHint={inputProps.multiline ? undefined : 'done'}
        onFocus={(event) => {
          setIsFocused(true);
          if (selectTextOnFocus && !HAS_RELIABLE_FOCUS_SELECTION) {
            inputRef.current?.setSelection(0, text?.length ?? 0);
          }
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
    // With a `lineHeight`, iOS cuts a long single line off at a word.
    fontFamily: textStyles.input.fontFamily,
    fontSize: textStyles.input.fontSize,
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
  multiline: { minHeight: 96, lineHeight: textStyles.input.lineHeight, textAlignVertical: 'top' },
}));
