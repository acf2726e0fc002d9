import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentType, RefAttributes } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** Reports its focus to the sheet, which then rises above the keyboard. */
export const SheetTextInput = BottomSheetTextInput as ComponentType<
  TextInputProps & RefAttributes<TextInput>
>;
