import type { ReactNode } from 'react';

import type { FoodGroup } from '@/lib/nutrition/food';

import { IconTile, type TileIconName } from '../common/IconTile';

type Tile = { name: TileIconName; group: FoodGroup };

const USER_FORMULA_TILE: Tile = { name: 'flask', group: 'other' };

const PRESET_TILES: Partial<Record<string, Tile>> = {
  'clean-eating': { name: 'leaf', group: 'vegetable' },
  'lean-diet': { name: 'feather', group: 'seafood' },
  'blood-sugar-care': { name: 'water', group: 'dairy' },
  'muscle-bulking': { name: 'arm-flex', group: 'nut' },
  'heart-health': { name: 'heart-pulse', group: 'fruit' },
};

export function FormulaIcon({ formulaId, size }: { formulaId: string; size?: number }): ReactNode {
  return <IconTile {...(PRESET_TILES[formulaId] ?? USER_FORMULA_TILE)} size={size} />;
}
