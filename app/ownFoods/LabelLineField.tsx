import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { LabelFormState } from '@/hooks/useLabelForm';
import { LabelLineInput } from '@/lib/components/ownFoods/LabelLineInput';
import { describeLine } from '@/lib/nutrition/own/label/describeLine';
import type { LabelLine } from '@/lib/nutrition/own/label/labelFormats';

interface Props {
  form: LabelFormState;
  line: LabelLine;
  /** The line that the return key moves to. */
  nextLine: LabelLine | undefined;
}

export function LabelLineField({ form, line, nextLine }: Props): ReactNode {
  const name = `lines.${line.key}` as const;
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, onChange } = field;
  const text = form.values.lines[line.key] ?? '';
  return (
    <LabelLineInput
      ref={ref}
      name={line.name}
      unit={line.unit}
      depth={line.depth}
      value={text}
      note={describeLine(line, text, form.reading)}
      error={fieldState.error?.message}
      enterKeyHint={nextLine ? 'next' : 'done'}
      submitBehavior={nextLine ? 'submit' : 'blurAndSubmit'}
      onChangeText={onChange}
      onBlur={() => form.validateField(name)}
      onSubmitEditing={() => nextLine && form.focusField(`lines.${nextLine.key}`)}
    />
  );
}
