import GorhomBottomSheet from '@gorhom/bottom-sheet';
import { useContext, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { CONTENT_WIDTH, radius, spacing } from '@/lib/theme/tokens';

import { IsClosingContext } from './overlayContext';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetPhaseContext } from './sheetContext';
import { useMeasuredHeight } from './useMeasuredHeight';

export const SHEET_HANDLE_HEIGHT = 12;
export const SHEET_EXIT_MS = 300;
const ENTER_ANIMATION = { duration: 260, easing: Easing.out(Easing.cubic) };
const EXIT_ANIMATION = { duration: SHEET_EXIT_MS, easing: Easing.inOut(Easing.quad) };
// Only a vertical drag moves the sheet, so that chips scroll sideways and a tap may slip a little.
const DRAG_ACTIVE_OFFSET_Y: [number, number] = [-8, 8];
const DRAG_FAIL_OFFSET_X: [number, number] = [-16, 16];

function SheetBackground(): ReactNode {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactNode {
  return <View testID="sheet-handle" style={useStyles().handle} />;
}

/** After a window resize the library ignores a move to y = 0, so a fitted sheet stops 1 short. */
function getSnapPoint(height: number | '100%', availableHeight: number): number | '100%' {
  return height === '100%' || availableHeight <= 1 ? height : Math.min(height, availableHeight - 1);
}

interface Props {
  /** Includes the handle. A height beyond the available space fills it. */
  height: number | '100%';
  onClose: () => void;
  children: ReactNode;
}

/** A sheet's surface, backdrop, gestures and animations. */
export function SheetFrame({ height, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + spacing.lg;
  const isClosing = useContext(IsClosingContext);
  const sheetRef = useRef<GorhomBottomSheet>(null);
  const sheetIndex = useSharedValue(-1);
  const [columnHeight, columnProps] = useMeasuredHeight();
  const snapPoint = getSnapPoint(height, columnHeight - topInset);
  const isHeightClamped = snapPoint !== height;
  const snapPoints = useMemo(() => [snapPoint], [snapPoint]);
  const [phase, setPhase] = useState<'opening' | 'open'>('opening');
  const [dismissCount, setDismissCount] = useState(0);

  useEffect(() => {
    if (isClosing) return sheetRef.current?.forceClose(EXIT_ANIMATION);
    if (dismissCount === 0) return;
    // The owner may answer a drag with a question and stay mounted. The sheet then comes back.
    const timeout = setTimeout(() => sheetRef.current?.expand());
    return () => clearTimeout(timeout);
  }, [isClosing, dismissCount]);

  // Its identity is stable, so that closing does not render the library's sheet again.
  const handleDismiss = useLatestCallback(() => {
    if (isClosing) return;
    setDismissCount((count) => count + 1);
    onClose();
  });

  return (
    <>
      <SheetBackdrop sheetIndex={sheetIndex} onPress={isClosing ? undefined : onClose} />
      <View style={styles.column} {...columnProps}>
        <GorhomBottomSheet
          ref={sheetRef}
          snapPoints={snapPoints}
          topInset={topInset}
          animatedIndex={sheetIndex}
          animationConfigs={ENTER_ANIMATION}
          enableDynamicSizing={false}
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          activeOffsetY={DRAG_ACTIVE_OFFSET_Y}
          failOffsetX={DRAG_FAIL_OFFSET_X}
          // While a raised sheet moves back, the library resets its content's scroll offset.
          keyboardBehavior={isHeightClamped ? 'extend' : 'interactive'}
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          // By default the whole content is one accessibility element.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          onChange={() => setPhase('open')}
          onClose={handleDismiss}
        >
          <SheetPhaseContext value={phase}>{children}</SheetPhaseContext>
        </GorhomBottomSheet>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.outline,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: theme.screen,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: SHEET_HANDLE_HEIGHT - spacing.sm,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: theme.outline,
  },
}));
