import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import { useFormulaPreview } from '@/hooks/useFormulaPreview';
import { TermList } from '@/lib/components/formulas/TermList';
import { TopFive } from '@/lib/components/formulas/TopFive';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { AppText } from '@/lib/components/ui/AppText';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { FooterBar } from '@/lib/components/ui/FooterBar';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { ScrollColumn } from '@/lib/components/ui/ScrollColumn';
import { Section } from '@/lib/components/ui/Section';
import { TitleBar } from '@/lib/components/ui/TitleBar';
import type { Preset } from '@/lib/nutrition/scores/presets';

import { useApplyFormula } from './useApplyFormula';
import { useDuplicateFormula } from './useDuplicateFormula';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function PresetView({ preset }: { preset: Preset }): ReactNode {
  const { nutrients } = useCatalog();
  const { goBack } = useAppNavigation();
  const applyFormula = useApplyFormula();
  const duplicateFormula = useDuplicateFormula();
  const preview = useFormulaPreview(preset.terms, preset.id);
  return (
    <ScreenFrame hasBottomInset>
      <TitleBar title="Preset" onBack={goBack} />
      <ScrollColumn tabIndex={0}>
        <View>
          <AppText variant="title" tone="strong" headingLevel={2}>
            {preset.name}
          </AppText>
          <AppText tone="muted">{preset.summary}</AppText>
        </View>
        <Section title="Weights" footnote="Presets are read-only. Duplicate this one to change it.">
          <TermList terms={preset.terms} nutrients={nutrients} />
        </Section>
        <TopFive {...preview} />
      </ScrollColumn>
      <FooterBar>
        <ButtonRow>
          <ActionButton
            emphasis="outlined"
            label="Duplicate"
            onPress={() => duplicateFormula(preset)}
          />
          <ActionButton label="Apply to Rankings" onPress={() => applyFormula(preset.id)} />
        </ButtonRow>
      </FooterBar>
    </ScreenFrame>
  );
}
