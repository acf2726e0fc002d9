import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_ZOOM } from './geometry/viewport';
import { IconButton } from '../ui/IconButton';

export const ZOOM_STEP = 2;

interface Props {
  zoom: number;
  onZoom: (factor: number) => void;
}

export function ZoomButtons({ zoom, onZoom }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton
        icon="scan-outline"
        label="Show the whole chart"
        disabled={zoom === 1}
        onPress={() => onZoom(1 / MAX_ZOOM)}
      />
      <IconButton
        icon="remove"
        label="Zoom out"
        disabled={zoom === 1}
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="add"
        label="Zoom in"
        disabled={zoom === MAX_ZOOM}
        onPress={() => onZoom(ZOOM_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
