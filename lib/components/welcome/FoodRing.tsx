import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FoodGroup } from '@/lib/nutrition/food';

import { IconTile, type TileIconName } from '../common/IconTile';

const RING_RADIUS = 104;
const TILE_SIZE = 44;
const SIZE = RING_RADIUS * 2 + TILE_SIZE;

const TILES: readonly [TileIconName, FoodGroup][] = [
  ['carrot', 'vegetable'],
  ['fish', 'seafood'],
  ['peanut', 'nut'],
  ['food-apple', 'fruit'],
  ['barley', 'grain'],
  ['food-drumstick', 'meat'],
  ['egg', 'dairy'],
];

/** An icon for each food group, in a circle around `children`. */
export function FoodRing({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.ring}>
      {TILES.map(([name, group], index) => {
        const angle = (2 * Math.PI * index) / TILES.length;
        const left = RING_RADIUS * (1 + Math.sin(angle));
        const top = RING_RADIUS * (1 - Math.cos(angle));
        return (
          <View key={name} style={[styles.tile, { left, top }]}>
            <IconTile name={name} group={group} size={TILE_SIZE} />
          </View>
        );
      })}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  tile: { position: 'absolute' },
});
