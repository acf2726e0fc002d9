import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFormAction } from '@/hooks/useAsyncAction';
import { ActionButton, type ActionButtonProps } from '@/lib/components/ui/ActionButton';
import { TextField } from '@/lib/components/ui/TextField';
import { createNameSchema } from '@/lib/nutrition/recordName';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';

interface Props {
  initialText?: string;
  /** Submitted if the field is empty. */
  defaultName?: string;
  usedNames: readonly string[];
  action: Omit<ActionButtonProps, 'onPress'>;
  onSubmit: (name: string) => Promise<void>;
}

export function RankingNameForm({
  initialText = '',
  defaultName = '',
  usedNames,
  action,
  onSubmit,
}: Props): ReactNode {
  const { runAction, error: writeError } = useFormAction(describeWriteFailure);
  const [text, setText] = useState(initialText);
  const [nameError, setNameError] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setNameError(undefined);
  }

  function submitName(): void {
    const name = createNameSchema(usedNames, 'saved ranking').safeParse(text.trim() || defaultName);
    setNameError(name.error?.issues[0].message);
    if (name.success) runAction(() => onSubmit(name.data));
  }

  return (
    <View style={layoutStyles.tightStack}>
      <TextField
        label="Name"
        enterKeyHint="done"
        placeholder={defaultName}
        value={text}
        error={nameError ?? writeError}
        onChangeText={changeText}
        onSubmitEditing={submitName}
      />
      <ActionButton {...action} onPress={submitName} />
    </View>
  );
}
