import type { ComponentProps, ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { ProfileControl } from '@/hooks/useProfileForm';
import { TextField } from '@/lib/components/ui/TextField';

interface Props extends ComponentProps<typeof TextField> {
  control: ProfileControl;
  name: 'name' | 'age' | 'weightKg' | 'energyKcal';
}

export function ProfileTextField({ control, name, ...fieldProps }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <TextField
      ref={ref}
      enterKeyHint="done"
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      {...fieldProps}
    />
  );
}
