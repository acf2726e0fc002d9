import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useNumberLocale } from '@/hooks/useNumberLocale';
import type { ProfileControl } from '@/hooks/useProfileForm';
import { useSetting } from '@/hooks/useSetting';
import { Notice } from '@/lib/components/common/Notice';
import { DietaryFields } from '@/lib/components/person/DietaryFields';
import { AppText } from '@/lib/components/ui/AppText';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { FormTextField } from '@/lib/components/ui/FormTextField';
import { Section } from '@/lib/components/ui/Section';
import { SegmentedControl } from '@/lib/components/ui/SegmentedControl';
import {
  MATERNAL_STATUS_NAMES,
  MATERNAL_STATUSES,
  SEX_NAMES,
  SEXES,
} from '@/lib/nutrition/person/profile';
import { asksMaternalStatus, getCoverageWarning } from '@/lib/nutrition/person/profileForm';
import { INTAKE_STANDARDS, STANDARD_IDS } from '@/lib/nutrition/person/standards/intakeStandards';
import { layoutStyles } from '@/lib/theme/layoutStyles';

const SEGMENTS = {
  sex: SEXES.map((value) => ({ value, text: SEX_NAMES[value] })),
  maternalStatus: MATERNAL_STATUSES.map((value) => ({ value, text: MATERNAL_STATUS_NAMES[value] })),
  standardId: STANDARD_IDS.map((value) => ({ value, text: INTAKE_STANDARDS[value].name })),
};

interface ChoiceProps {
  control: ProfileControl;
  name: keyof typeof SEGMENTS;
  label: string;
}

function ProfileChoice({ control, name, label }: ChoiceProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={layoutStyles.tightStack}>
      <AppText variant="bodyStrong">{label}</AppText>
      <SegmentedControl
        label={label}
        segments={SEGMENTS[name]}
        value={field.value}
        onChange={field.onChange}
      />
      <ErrorText message={fieldState.error?.message} />
    </View>
  );
}

export function ProfileFields({ control }: { control: ProfileControl }): ReactNode {
  const locale = useNumberLocale();
  const energyUnit = useSetting('energyUnit');
  const [sex, age, maternalStatus, standardId] = useWatch({
    control,
    name: ['sex', 'age', 'maternalStatus', 'standardId'],
  });
  const coverageWarning = getCoverageWarning({ sex, age, maternalStatus, standardId }, locale);
  const { field: diet } = useController({ control, name: 'diet' });
  const { field: ingredients } = useController({ control, name: 'excludedIngredients' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="A first name or initials"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField isAmount control={control} name="age" label="Age" unit="years" />
      <ProfileChoice control={control} name="sex" label="Sex" />
      {asksMaternalStatus(sex, age, locale) && (
        <ProfileChoice control={control} name="maternalStatus" label="Pregnant or breastfeeding" />
      )}
      {coverageWarning !== null && <Notice tone="caution" text={coverageWarning} />}
      <DietaryFields
        diet={diet.value}
        excludedIngredients={ingredients.value}
        onChangeDiet={diet.onChange}
        onChangeIngredients={ingredients.onChange}
      />
      <Section
        title="Optional"
        footnote="A weight refines protein. In Europe, an energy need also sets thiamin, niacin, fats and carbohydrate."
      >
        <View style={layoutStyles.stack}>
          <FormTextField
            isAmount
            control={control}
            name="weightKg"
            label="Weight"
            unit="kg"
            placeholder="Such as 70, or 154 lb"
          />
          <FormTextField
            isAmount
            control={control}
            name="energyKcal"
            label="Energy need"
            unit={`${energyUnit} a day`}
          />
          <ProfileChoice control={control} name="standardId" label="Standard for the targets" />
        </View>
      </Section>
    </>
  );
}
