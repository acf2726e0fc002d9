import { useState, type ReactNode } from 'react';

import { useTargetOptions } from '@/hooks/useTargetOptions';
import { TargetOverview } from '@/lib/components/rankings/TargetOverview';
import { QUESTIONS, type Question } from '@/lib/nutrition/ranking/questions';
import type { TargetDefaults } from '@/lib/nutrition/ranking/rankingTarget';
import type { RankingTarget } from '@/lib/nutrition/ranking/rankingView';
import type { TargetOption } from '@/lib/nutrition/ranking/targetOptions';

import { RatioSheet } from './RatioSheet';
import { OptionPicker } from '../sheets/OptionPicker';

interface Props {
  /** The selected target's key. */
  selectedId?: string;
  /** A question's answer depends on `defaults`, which the caller must then apply. */
  offersQuestions?: boolean;
  onSelect: (target: RankingTarget, defaults?: TargetDefaults) => void;
  onClose: () => void;
}

export function TargetPicker({ selectedId, offersQuestions, onSelect, onClose }: Props): ReactNode {
  const { sections, questionIds } = useTargetOptions();
  const [isEditingRatio, setIsEditingRatio] = useState(false);

  function submitTarget({ target, defaults }: Omit<Question, 'title'>): void {
    onClose();
    onSelect(target, defaults);
  }

  function selectOption({ target }: TargetOption): void {
    if (target) submitTarget({ target });
    else setIsEditingRatio(true);
  }

  if (isEditingRatio) {
    return (
      <RatioSheet
        initialId={selectedId}
        onSubmit={(target) => submitTarget({ target })}
        onClose={() => setIsEditingRatio(false)}
      />
    );
  }
  return (
    <OptionPicker
      title="Rank by"
      sections={sections}
      selectedId={selectedId}
      renderOverview={(openSection) => (
        <TargetOverview
          questionIds={offersQuestions ? questionIds : []}
          sections={sections}
          selectedId={selectedId}
          onSelectQuestion={(id) => submitTarget(QUESTIONS[id])}
          onSelectOption={selectOption}
          onOpenSection={openSection}
        />
      )}
      onSelect={selectOption}
      onClose={onClose}
    />
  );
}
