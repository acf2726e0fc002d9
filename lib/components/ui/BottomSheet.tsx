import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { CONTENT_WIDTH, radius, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from './AppText';
import { FooterBar } from './FooterBar';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { useTransitionMs } from './useTransitionMs';

const FADE_IN = { from: { opacity: 0 }, to: { opacity: 1 } };
const SLIDE_UP = {
  from: { transform: [{ translateY: 320 }] },
  to: { transform: [{ translateY: 0 }] },
};

interface Props {
  title: string;
  onClose: () => void;
  /** Takes the full height and leaves scrolling to a list among the children. */
  hasOwnList?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** Open while it is mounted. A sheet that opens another renders it as a child, as iOS requires. */
export function BottomSheet({ title, onClose, hasOwnList, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const timing = {
    animationDuration: useTransitionMs(),
    animationTimingFunction: 'ease-out',
  } as const;
  return (
    <ModalLayer label={title} onRequestClose={onClose}>
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => {
          // Stops a browser from also sending a click to whatever is under the backdrop.
          event.preventDefault();
          onClose();
        }}
        style={[styles.backdrop, { ...timing, animationName: FADE_IN }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, isWide && styles.wideFrame, { paddingTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            hasOwnList && layoutStyles.fill,
            isWide ? styles.wideSheet : { paddingBottom: insets.bottom },
            { ...timing, animationName: SLIDE_UP },
          ]}
        >
          <View style={styles.header}>
            <AppText variant="heading" tone="strong" headingLevel={1} style={layoutStyles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {hasOwnList ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && <FooterBar>{footer}</FooterBar>}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((theme) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: theme.backdrop },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideFrame: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    overflow: 'hidden',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.outline,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: theme.screen,
  },
  wideSheet: {
    maxHeight: 820,
    marginBottom: spacing.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.sheet,
  },
  header: { ...layoutStyles.row, padding: spacing.sm, paddingLeft: spacing.md },
  content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
}));
