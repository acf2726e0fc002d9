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
import { changeView, getBestPickChanges } from '@/lib/nutrition/ranking/rankingView';
import type { Formula } from '@/lib/nutrition/scores/formula';
import { findPreset, PRESETS, type Preset } from '@/lib/nutrition/scores/presets';
import { useRankingStore } from '@/lib/state/rankingStore';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { NEW_FORMULA_ID } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { RestoreSheet } from '../sheets/RestoreSheet';

export function FormulasScreen(): ReactNode {
  const { nutrients } = useCatalog();
  const { openFormula, openRanking } = useAppNavigation();
  const { pickBackup, pickedBackup, clearPickedBackup } = useBackup();
  const formulas = useUserDataStore((data) => data.formulas);
  const view = useRankingStore((state) => state.view);

  function showBestPicks(preset: Preset): void {
    const target = { kind: 'formula', id: preset.id } as const;
    openRanking({ target, ...getBestPickChanges(changeView(view, { target }), preset, true) });
  }

  function renderCard(formula: Formula): ReactNode {
    const target = { kind: 'formula', id: formula.id } as const;
    const preset = findPreset(formula.id);
    return (
      <FormulaCard
        key={formula.id}
        formula={formula}
        nutrients={nutrients}
        isApplied={formula.id === view.target.id}
        onOpen={() => openFormula(formula.id)}
        onApply={() => openRanking({ target })}
        onShowBestPicks={preset && (() => showBestPicks(preset))}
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
