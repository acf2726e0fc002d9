import type { ReactNode } from 'react';

import { PillSwitch } from '../ui/PillSwitch';

const OPTIONS = [
  { value: true, text: 'Everyday', testID: 'everyday-foods' },
  { value: false, text: 'All foods', testID: 'all-foods' },
];

interface Props {
  isEveryday: boolean;
  onChange: (isEveryday: boolean) => void;
}

export function ScopeSwitch({ isEveryday, onChange }: Props): ReactNode {
  return (
    <PillSwitch
      label="Foods to rank"
      emphasis="primary"
      options={OPTIONS}
      value={isEveryday}
      onChange={onChange}
    />
  );
}
