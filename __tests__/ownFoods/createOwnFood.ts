import type { EnteredAmounts } from '@/lib/nutrition/own/ownFood';
import type { UserFood } from '@/lib/user/records/ownFoodKind';

const TIMESTAMP = '2027-01-01T00:00:00.000Z';

let foodCount = 0;

export function createOwnFood(
  name: string,
  amounts: EnteredAmounts = {},
  overrides?: Partial<UserFood>
): UserFood {
  const id = `00000000-0000-4000-9000-${String(++foodCount).padStart(12, '0')}`;
  return {
    id,
    name,
    group: 'other',
    amounts,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
