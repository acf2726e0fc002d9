import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FOOD_GROUP_LABELS, type Food } from '@/lib/nutrition/food';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import type { Quantity } from '@/lib/nutrition/quantity';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { estimateMaxLength } from './captionLength';
import { describeFood } from './describeFood';
import { FoodIcon } from './FoodIcon';
import { shortenDetails } from './shortenDetails';
import { SourceTag } from './SourceTag';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { QuantityText } from '../ui/QuantityText';
import { Tag } from '../ui/Tag';
import { TextSegments, type TextSegment } from '../ui/TextSegments';

const ICON_SIZE = 40;
/** The space around a badge's text, in characters of the details. */
const BADGE_PADDING_LENGTH = 5;

interface Props {
  food: Food;
  quantity: Quantity | null;
  /** Shown under the quantity, such as its share of the day. */
  quantityNote?: string | null;
  badge?: string | null;
  /** Shown on the icon, so that it takes no width from the details. */
  sourceLabel?: string | null;
  /** Replaces the default details: `note`, the subtitle and the group. */
  details?: string;
  /** Precedes the details, such as the serving. */
  note?: string | null;
  showsLocalName?: boolean;
  /** The details are truncated after this many lines, except with large text. */
  maxDetailLines?: number;
  /** Shortens the details to this width, for a list that has one form of each food. */
  maxDetailsWidth?: number;
  /** Splits a name for highlighting. */
  splitText?: (text: string) => TextSegment[];
  detailsStyle?: StyleProp<ViewStyle>;
  /** Further lines under the details. */
  children?: ReactNode;
}

/** A food's icon, title and details beside one value, as every list shows them. */
export function FoodLine({
  food,
  quantity,
  quantityNote,
  badge,
  sourceLabel,
  details: customDetails,
  note,
  showsLocalName,
  maxDetailLines,
  maxDetailsWidth,
  splitText,
  detailsStyle,
  children,
}: Props): ReactNode {
  const { isSingleColumn, fontScale } = useLayout();
  const lineStyle = isSingleColumn ? styles.stacked : styles.line;
  const textStyle = isSingleColumn ? styles.stackedText : layoutStyles.fill;
  const badgeLength = badge ? badge.length + BADGE_PADDING_LENGTH : 0;
  const details =
    customDetails ??
    (maxDetailsWidth === undefined || isSingleColumn
      ? joinDetails([note, describeFood(food, showsLocalName), FOOD_GROUP_LABELS[food.group]])
      : shortenDetails(
          food,
          joinDetails([showsLocalName && food.localTitle, note]),
          estimateMaxLength(maxDetailsWidth, fontScale) - badgeLength
        ));
  const isDetailsLineShared = Boolean(badge || quantityNote);
  const renderText = (text: string): ReactNode =>
    splitText ? <TextSegments segments={splitText(text)} /> : text;
  const detailsText = (
    <AppText
      variant="caption"
      tone="muted"
      numberOfLines={isSingleColumn ? undefined : maxDetailLines}
      style={isDetailsLineShared ? textStyle : detailsStyle}
    >
      {renderText(details)}
    </AppText>
  );
  return (
    <View style={!isSingleColumn && styles.withIcon}>
      {!isSingleColumn && <FoodIcon food={food} size={ICON_SIZE} style={styles.icon} />}
      <View style={lineStyle}>
        <AppText variant="name" tone="strong" style={textStyle}>
          {renderText(food.title)}
        </AppText>
        {quantity && <QuantityText quantity={quantity} />}
      </View>
      {isDetailsLineShared ? (
        <View style={[lineStyle, detailsStyle]}>
          {detailsText}
          {badge ? <Tag text={badge} tone="muted" /> : null}
          <Caption tone="body">{quantityNote}</Caption>
        </View>
      ) : (
        detailsText
      )}
      {sourceLabel ? <SourceTag text={sourceLabel} iconSize={ICON_SIZE} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  withIcon: { minHeight: ICON_SIZE, paddingLeft: ICON_SIZE + DENSE_PADDING },
  icon: { position: 'absolute', top: 0, left: 0 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  stacked: { alignItems: 'flex-start' },
  stackedText: { alignSelf: 'stretch' },
});
