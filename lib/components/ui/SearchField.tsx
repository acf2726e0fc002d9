import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

const MAX_QUERY_LENGTH = 200;

interface Props extends Pick<InputBoxProps, 'label' | 'placeholder' | 'autoFocus' | 'testID'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props): ReactNode {
  const clearButton = props.value !== '' && (
    <IconButton
      icon="close-circle"
      label="Clear search"
      tone="muted"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <InputBox
      prefix={<Icon name="search" />}
      suffix={clearButton}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      {...props}
    />
  );
}
