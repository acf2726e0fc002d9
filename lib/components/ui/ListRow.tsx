import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, radius, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { Icon, type IconName } from './Icon';
import { TextSegments, type TextSegment } from './TextSegments';
import { Touchable } from './Touchable';

interface Props extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-expanded'> {
  title: string;
  /** `title`, split for highlighting. */
  titleSegments?: readonly TextSegment[];
  detail?: string | null;
  value?: string;
  icon?: IconName;
  endIcon?: IconName;
  /** A control beside the row, with its own focus stop. */
  control?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  titleSegments = [{ text: title, isMatch: false }],
  detail,
  value,
  icon,
  endIcon,
  control,
  onPress,
  ...touchableProps
}: Props): ReactNode {
  const { isSingleColumn } = useLayout();
  const valueText = value !== undefined && <AppText tone="muted">{value}</AppText>;
  const content = (
    <>
      {icon && !isSingleColumn && <Icon name={icon} tone="accent" />}
      <View style={layoutStyles.fill}>
        <AppText variant="name" tone="strong">
          <TextSegments segments={titleSegments} />
        </AppText>
        <Caption>{detail}</Caption>
        {isSingleColumn && valueText}
      </View>
      {!isSingleColumn && valueText}
      {endIcon && <Icon name={endIcon} tone={endIcon.startsWith('check') ? 'accent' : 'muted'} />}
    </>
  );
  return (
    <View style={[styles.row, control !== undefined && styles.rowWithControl]}>
      {onPress ? (
        <Touchable
          label={[title, detail, value].filter(Boolean).join(', ')}
          onPress={onPress}
          style={styles.content}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithControl: { paddingRight: spacing.xs },
  content: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: DENSE_PADDING,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
});
