import type { ComponentProps, ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { LabelFormState } from '@/hooks/useLabelForm';
import { TextField } from '@/lib/components/ui/TextField';

interface Props extends ComponentProps<typeof TextField> {
  form: LabelFormState;
  name: 'name' | 'servingSize' | 'density';
}

export function LabelTextField({ form, name, ...fieldProps }: Props): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={() => value !== '' && form.validateField(name)}
      {...fieldProps}
    />
  );
}
