import { useMemo, type ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import type { RankingTarget } from '@/lib/nutrition/ranking/rankingView';
import { PRESETS } from '@/lib/nutrition/scores/presets';
import { PUBLISHED_SCORES } from '@/lib/nutrition/scores/publishedScores';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { listNutrientSections } from '../sheets/NutrientPicker';
import { OptionPicker, type TargetOption } from '../sheets/OptionPicker';

interface ScoreDefinition {
  id: string;
  name: string;
  summary?: string;
  synonyms?: readonly string[];
}

function createOptions(
  kind: 'formula' | 'score',
  definitions: readonly ScoreDefinition[]
): TargetOption[] {
  return definitions.map(({ id, name, summary, synonyms = [] }) => ({
    kind,
    id,
    name,
    synonyms,
    detail: summary,
  }));
}

interface Props {
  selectedId?: string;
  onSelect: (target: RankingTarget) => void;
  onClose: () => void;
}

export function TargetPicker(props: Props): ReactNode {
  const { nutrients } = useCatalog();
  const formulas = useUserDataStore((data) => data.formulas);
  const sections = useMemo(() => {
    const [macros, ...otherSections] = listNutrientSections(nutrients);
    return [
      macros,
      { title: 'Formulas', items: createOptions('formula', [...formulas, ...PRESETS]) },
      { title: 'Published scores', items: createOptions('score', PUBLISHED_SCORES) },
      ...otherSections,
    ];
  }, [nutrients, formulas]);

  return <OptionPicker title="Rank by" sections={sections} {...props} />;
}
