import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describePortion } from '@/lib/nutrition/basis';
import { formatPortionWeight, isSamePortion, listPortions } from '@/lib/nutrition/detail/portion';
import type { FoodProfile, Serving } from '@/lib/nutrition/food';
import { splitAmount } from '@/lib/nutrition/parseAmount';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { ChipRow } from '../ui/ChipRow';
import { ErrorText } from '../ui/ErrorText';
import { TextField } from '../ui/TextField';
import { ToggleChip } from '../ui/ToggleChip';
import { useMountedChipCount } from '../ui/useMountedChipCount';

const FIELD_WIDTH = 108;
const MAX_TEXT_LENGTH = 40;

interface Props {
  food: FoodProfile;
  portion: Serving;
  text: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onEndEditing: () => void;
  onSelect: (portion: Serving) => void;
}

export function PortionPicker({
  food,
  portion,
  text,
  error,
  onChangeText,
  onEndEditing,
  onSelect,
}: Props): ReactNode {
  const { isSingleColumn, isWide, fontScale } = useLayout();
  const isInline = !isSingleColumn && !isWide;
  const listedPortions = listPortions(food);
  const isTypedMeasure =
    portion.label !== null && !listedPortions.some((option) => isSamePortion(option, portion));
  const options = isTypedMeasure ? [portion, ...listedPortions] : listedPortions;
  const mountedCount = useMountedChipCount(options.length);

  return (
    <View style={layoutStyles.tightStack}>
      <View style={[layoutStyles.tightStack, isInline && styles.line]}>
        <View style={!isSingleColumn && { width: FIELD_WIDTH * fontScale }}>
          <TextField
            isAmount
            selectTextOnFocus
            label="Portion"
            placeholder="4 oz, 150"
            testID="portion-input"
            unit={splitAmount(text).unitText === '' ? 'g' : undefined}
            maxLength={MAX_TEXT_LENGTH}
            value={text}
            onChangeText={onChangeText}
            onBlur={onEndEditing}
          />
        </View>
        <View style={isInline && styles.inlineChips}>
          <ChipRow>
            {options.slice(0, mountedCount).map((option) => (
              <ToggleChip
                key={describePortion(option)}
                role="radio"
                text={option.label ?? formatPortionWeight(option)}
                label={describePortion(option)}
                isSelected={isSamePortion(option, portion)}
                onPress={() => onSelect(option)}
              />
            ))}
          </ChipRow>
        </View>
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  // The chips are clipped at the field, and scroll to the screen's right edge.
  inlineChips: { flex: 1, overflow: 'hidden', marginRight: -spacing.md, paddingRight: spacing.md },
});
