import type { ComponentProps, ReactNode } from 'react';

import type { LabelFormState } from '@/hooks/useLabelForm';
import { FormTextField } from '@/lib/components/ui/FormTextField';
import type { TextField } from '@/lib/components/ui/TextField';

interface Props extends ComponentProps<typeof TextField> {
  form: LabelFormState;
  name: 'name' | 'servingSize' | 'density';
}

export function LabelTextField({ form, name, ...fieldProps }: Props): ReactNode {
  return (
    <FormTextField
      control={form.control}
      name={name}
      onBlur={() => form.values[name] !== '' && form.validateField(name)}
      {...fieldProps}
    />
  );
}
