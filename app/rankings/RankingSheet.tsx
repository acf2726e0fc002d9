import type { ReactNode } from 'react';

import type { RankingState } from '@/hooks/useRanking';
import type { Food } from '@/lib/nutrition/food';
import { formatPersonParams } from '@/lib/nutrition/person/person';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import { getTargetKey } from '@/lib/nutrition/ranking/rankingTarget';
import { selectTarget, type ViewUpdate } from '@/lib/nutrition/ranking/viewChanges';

import { AboutSheet } from './AboutSheet';
import { BreakdownSheet } from './BreakdownSheet';
import { ExportSheet } from './ExportSheet';
import { FiltersSheet } from './FiltersSheet';
import { FormsSheet } from './FormsSheet';
import { OmittedSheet } from './OmittedSheet';
import { SavedRankingsSheet } from './SavedRankingsSheet';
import { ScoreNutrientsSheet } from './ScoreNutrientsSheet';
import { TargetPicker } from './TargetPicker';
import { ProfilesSheet } from '../profiles/ProfilesSheet';

export type SheetName =
  'target' | 'filters' | 'saved' | 'about' | 'omitted' | 'export' | 'profiles' | 'score-nutrients';

/** A row's sheet keeps the result that the row came from, which a link could otherwise replace. */
export type RankingSheetState =
  { name: SheetName } | { name: 'forms' | 'breakdown'; food: Food; result: RankingResult };

interface Props {
  sheet: RankingSheetState;
  state: RankingState;
  onChange: (update: ViewUpdate) => void;
  onClose: () => void;
}

/** The one sheet that is open over a ranking. */
export function RankingSheet({ sheet, state, onChange, onClose }: Props): ReactNode {
  const { query, result } = state;
  switch (sheet.name) {
    case 'target':
      return (
        <TargetPicker
          offersQuestions
          selectedId={getTargetKey(query.view.target)}
          onSelect={(target, defaults) => onChange((view) => selectTarget(view, target, defaults))}
          onClose={onClose}
        />
      );
    case 'filters':
      return <FiltersSheet view={query.view} onChange={onChange} onClose={onClose} />;
    case 'profiles':
      return (
        <ProfilesSheet
          person={query.context.person}
          onSwitch={() => onChange({ stageId: null })}
          onClose={onClose}
        />
      );
    case 'score-nutrients':
      return <ScoreNutrientsSheet query={query} onChange={onChange} onClose={onClose} />;
    case 'saved':
      return <SavedRankingsSheet defaultName={query.subject.name} onClose={onClose} />;
    case 'about':
      return <AboutSheet query={query} onClose={onClose} />;
    case 'export':
      return <ExportSheet state={state} onClose={onClose} />;
    case 'omitted':
      return (
        result && (
          <OmittedSheet
            omissions={result.ranking.omissions}
            foodParams={formatPersonParams(result.context.person)}
            onClose={onClose}
          />
        )
      );
    case 'forms':
      return <FormsSheet result={sheet.result} food={sheet.food} onClose={onClose} />;
    case 'breakdown':
      return <BreakdownSheet result={sheet.result} food={sheet.food} onClose={onClose} />;
  }
}
