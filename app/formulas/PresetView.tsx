import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import { useFormulaPreview } from '@/hooks/useFormulaPreview';
import { useSetting } from '@/hooks/useSetting';
import { FormulaIcon } from '@/lib/components/formulas/FormulaIcon';
import { TermList } from '@/lib/components/formulas/TermList';
import { TopFive } from '@/lib/components/formulas/TopFive';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { AppText } from '@/lib/components/ui/AppText';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { FooterBar } from '@/lib/components/ui/FooterBar';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { ScrollColumn } from '@/lib/components/ui/ScrollColumn';
import { Section } from '@/lib/components/ui/Section';
import { TitleBar } from '@/lib/components/ui/TitleBar';
import { describeLimit } from '@/lib/nutrition/ranking/limit';
import type { Preset } from '@/lib/nutrition/scores/presets';
import { spacing } from '@/lib/theme/tokens';

import { useApplyFormula } from './useApplyFormula';
import { useDuplicateFormula } from './useDuplicateFormula';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function PresetView({ preset }: { preset: Preset }): ReactNode {
  const { nutrients } = useCatalog();
  const { goBack } = useAppNavigation();
  const applyFormula = useApplyFormula();
  const duplicateFormula = useDuplicateFormula();
  const energyUnit = useSetting('energyUnit');
  const preview = useFormulaPreview(preset.terms, preset.id);
  const limitTexts = preset.limits.map((limit) => describeLimit(limit, nutrients, energyUnit));
  return (
    <ScreenFrame hasBottomInset>
      <TitleBar title="Preset" onBack={goBack} />
      <ScrollColumn tabIndex={0}>
        <View style={styles.heading}>
          <FormulaIcon formulaId={preset.id} size={64} />
          <AppText variant="title" tone="strong" headingLevel={2} style={styles.centeredText}>
            {preset.name}
          </AppText>
          <AppText tone="muted" style={styles.centeredText}>
            {preset.summary}
          </AppText>
        </View>
        <TopFive {...preview} />
        <Section title="Weights" footnote="Presets are read-only. Duplicate this one to change it.">
          <TermList terms={preset.terms} nutrients={nutrients} />
        </Section>
        {limitTexts.length > 0 && (
          <Section
            title="This preset’s limits"
            footnote="You can switch them off in Rankings. A duplicate takes only the weights."
          >
            <RowGroup>
              {limitTexts.map((text) => (
                <ListRow key={text} icon="funnel-outline" title={text} />
              ))}
            </RowGroup>
          </Section>
        )}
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

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm },
  centeredText: { maxWidth: '100%', textAlign: 'center' },
});
