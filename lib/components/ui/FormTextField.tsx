import type { ComponentProps, ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField } from './TextField';

interface Props<Values extends FieldValues, Output> extends ComponentProps<typeof TextField> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` whose value, error and focus belong to the form field `name`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      {...fieldProps}
    />
  );
}
