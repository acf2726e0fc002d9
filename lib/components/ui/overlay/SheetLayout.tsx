import {
  BottomSheetScrollView,
  useBottomSheetScrollableCreator,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useContext, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { getCoveredProps } from './getCoveredProps';
import { IsClosingContext } from './overlayContext';
import { OverlayTitle } from './OverlayTitle';
import { SheetPhaseContext, SheetScrollViewContext } from './sheetContext';
import { SHEET_HANDLE_HEIGHT, SheetFrame } from './SheetFrame';
import { useMeasuredHeight } from './useMeasuredHeight';
import { FooterBar } from '../FooterBar';
import { IconButton } from '../IconButton';
import { revealFocusedInput } from '../keyboard/revealFocusedInput';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Takes the full height and leaves scrolling to a `VirtualList` among the children. */
  hasOwnList?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

function SheetHeader({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactNode {
  return (
    <View style={styles.header}>
      <OverlayTitle title={title} isInView={useContext(SheetPhaseContext) === 'open'} />
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

function SheetBody({ children }: { children: ReactNode }): ReactNode {
  // Until the sheet is measured its height is unbounded, and a list would mount every row.
  const style = [layoutStyles.fill, { maxHeight: useLayout().height }];
  return (
    <View style={style} {...getCoveredProps(useContext(IsClosingContext))}>
      {children}
    </View>
  );
}

/** A header and a footer around scrolling content, in a sheet that is as high as the three. */
export function SheetLayout({
  title,
  onClose,
  hasOwnList,
  footer,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const ListScrollView = useBottomSheetScrollableCreator();
  const scrollRef = useRef<BottomSheetScrollViewMethods & ScrollView>(null);
  const [headerHeight, headerProps] = useMeasuredHeight();
  const [contentHeight, contentProps] = useMeasuredHeight();
  const [footerHeight, footerProps] = useMeasuredHeight();
  const fittedHeight = Math.ceil(SHEET_HANDLE_HEIGHT + headerHeight + contentHeight + footerHeight);

  return (
    <SheetFrame height={hasOwnList ? '100%' : fittedHeight} onClose={onClose}>
      <SheetBody>
        <View {...headerProps}>
          <SheetHeader title={title} onClose={onClose} />
        </View>
        {hasOwnList ? (
          <View style={layoutStyles.fill}>
            <SheetScrollViewContext value={ListScrollView}>{children}</SheetScrollViewContext>
          </View>
        ) : (
          <BottomSheetScrollView
            ref={scrollRef}
            tabIndex={0}
            onLayout={() => revealFocusedInput(scrollRef.current)}
            // If a scroll dismissed the keyboard, the library would leave the sheet raised.
            keyboardShouldPersistTaps="handled"
          >
            <View style={styles.content} {...contentProps}>
              {children}
            </View>
          </BottomSheetScrollView>
        )}
        <View {...footerProps} style={{ paddingBottom: insets.bottom }}>
          {footer && <FooterBar>{footer}</FooterBar>}
        </View>
      </SheetBody>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    ...layoutStyles.row,
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
  content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
});
