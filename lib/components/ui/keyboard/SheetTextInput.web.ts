// A browser resizes the page for its keyboard, and BottomSheetTextInput throws there on blur.
export { TextInput as SheetTextInput } from 'react-native';
