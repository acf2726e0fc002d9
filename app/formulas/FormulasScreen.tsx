import type { ReactNode } from 'react';

import { useBackup } from '@/hooks/useBackup';
import { useCatalog } from '@/hooks/useCatalog';
import { FormulaCard } from '@/lib/components/formulas/FormulaCard';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { IconButton } from '@/lib/components/ui/IconButton';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { ScrollColumn } from '@/lib/components/ui/ScrollColumn';
import { Section } from '@/lib/components/ui/Section';
import { TabTitle } from '@/lib/components/ui/TabTitle';
import type { Formula } from '@/lib/nutrition/scores/formula';
import { PRESETS } from '@/lib/nutrition/scores/presets';
import { useRankingStore } from '@/lib/state/rankingStore';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { useApplyFormula } from './useApplyFormula';
import { NEW_FORMULA_ID } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { RestoreSheet } from '../sheets/RestoreSheet';

export function FormulasScreen(): ReactNode {
  const { nutrients } = useCatalog();
  const { openFormula } = useAppNavigation();
  const applyFormula = useApplyFormula();
  const { pickBackup, pickedBackup, clearPickedBackup } = useBackup();
  const formulas = useUserDataStore((data) => data.formulas);
  const appliedId = useRankingStore((state) => state.view.target.id);

  function renderCard(formula: Formula): ReactNode {
    return (
      <FormulaCard
        key={formula.id}
        formula={formula}
        nutrients={nutrients}
        isApplied={formula.id === appliedId}
        onOpen={() => openFormula(formula.id)}
        onApply={() => applyFormula(formula.id)}
      />
    );
  }

  return (
    <ScreenFrame>
      <ScrollColumn>
        <TabTitle title="Formulas" subtitle="Score foods on several nutrients at once">
          <IconButton
            icon="download-outline"
            caption="Import"
            label="Import a formula"
            onPress={pickBackup}
          />
        </TabTitle>
        <ActionButton label="New formula" icon="add" onPress={() => openFormula(NEW_FORMULA_ID)} />
        {formulas.length > 0 && <Section title="Your formulas">{formulas.map(renderCard)}</Section>}
        <Section title="Presets">{PRESETS.map(renderCard)}</Section>
      </ScrollColumn>
      {pickedBackup && <RestoreSheet backup={pickedBackup} onClose={clearPickedBackup} />}
    </ScreenFrame>
  );
}
