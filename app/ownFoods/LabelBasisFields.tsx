import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LabelFormState } from '@/hooks/useLabelForm';
import { useNumberLocale } from '@/hooks/useNumberLocale';
import { SegmentedControl, type Segment } from '@/lib/components/ui/SegmentedControl';
import { ToggleChip } from '@/lib/components/ui/ToggleChip';
import { LABEL_FORMATS } from '@/lib/nutrition/own/label/labelFormats';
import { TYPICAL_DENSITIES } from '@/lib/nutrition/own/label/readLabelWeights';
import type { LabelBasis } from '@/lib/nutrition/own/ownFood';
import { formatEditableNumber } from '@/lib/nutrition/parseNumber';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { LabelTextField } from './LabelTextField';

const BASIS_SEGMENTS: Segment<LabelBasis>[] = [
  { value: 'serving', text: 'Per serving' },
  { value: '100g', text: 'Per 100 g' },
  { value: '100ml', text: 'Per 100 ml' },
];

/** The top of a label: how much food its amounts are for. */
export function LabelBasisFields({ form }: { form: LabelFormState }): ReactNode {
  const locale = useNumberLocale();
  const { format, basis, density } = form.values;
  return (
    <>
      <SegmentedControl
        label="Amounts are"
        segments={BASIS_SEGMENTS}
        value={basis}
        onChange={(value) => form.changeLayout({ basis: value })}
      />
      <LabelTextField
        isAmount
        form={form}
        name="servingSize"
        label={basis === 'serving' ? 'Serving size' : 'Serving size (optional)'}
        placeholder={LABEL_FORMATS[format].servingExample}
      />
      {form.reading.weights.needsDensity && (
        <View>
          <LabelTextField isAmount form={form} name="density" label="Density" unit="g per ml" />
          <View style={layoutStyles.wrap}>
            {TYPICAL_DENSITIES.map(([liquid, gramsPerMl]) => {
              const text = formatEditableNumber(gramsPerMl, locale);
              return (
                <ToggleChip
                  key={liquid}
                  role="button"
                  text={`Like ${liquid}`}
                  isSelected={density === text}
                  onPress={() => form.updateValues({ density: text })}
                />
              );
            })}
          </View>
        </View>
      )}
    </>
  );
}
