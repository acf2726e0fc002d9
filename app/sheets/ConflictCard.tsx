import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDependentRankings } from '@/hooks/useDependentRankings';
import type { Restore } from '@/hooks/useRestore';
import { DifferenceTable } from '@/lib/components/restore/DifferenceTable';
import { AppText } from '@/lib/components/ui/AppText';
import { Caption } from '@/lib/components/ui/Caption';
import { Panel } from '@/lib/components/ui/Panel';
import { SegmentedControl, type Segment } from '@/lib/components/ui/SegmentedControl';
import type { Resolution } from '@/lib/user/merge/mergeRule';
import type { Conflict } from '@/lib/user/merge/summarizeRestore';
import { RECORD_KINDS } from '@/lib/user/userData';

const SEGMENTS: readonly Segment<Resolution>[] = [
  { value: 'keep-both', text: 'Keep both' },
  { value: 'replace', text: 'Replace' },
  { value: 'skip', text: 'Skip' },
];

interface ControlProps {
  label: string;
  conflicts: readonly Conflict[];
  onResolve: Restore['resolveConflicts'];
}

/** Sets one resolution for all `conflicts`. No segment is selected while theirs differ. */
export function ResolutionControl({ label, conflicts, onResolve }: ControlProps): ReactNode {
  const [{ resolution }] = conflicts;
  const isUniform = conflicts.every((conflict) => conflict.resolution === resolution);
  return (
    <SegmentedControl<Resolution | 'mixed'>
      label={label}
      segments={SEGMENTS}
      value={isUniform ? resolution : 'mixed'}
      onChange={(value) => value !== 'mixed' && onResolve(conflicts, value)}
    />
  );
}

function describeOutcome({ resolution, storedLabel }: Conflict, dependents: string | null): string {
  if (resolution === 'skip') return 'Yours stays, and the other is left out.';
  if (resolution === 'keep-both') return `Yours stays, and the other is added as “${storedLabel}”.`;
  return dependents
    ? `Yours is overwritten, which also changes ${dependents}.`
    : 'Yours is overwritten.';
}

interface CardProps {
  conflict: Conflict;
  onResolve: Restore['resolveConflicts'];
}

/** Shows how a file's version of a record differs from the user's, and asks which to keep. */
export function ConflictCard({ conflict, onResolve }: CardProps): ReactNode {
  const { kind, currentKey, currentLabel, differences } = conflict;
  const dependents = useDependentRankings(currentKey);
  return (
    <Panel>
      <View>
        <AppText variant="name" tone="strong">
          {currentLabel}
        </AppText>
        <Caption>{`This file has another version of your ${RECORD_KINDS[kind].noun}.`}</Caption>
      </View>
      {differences.length > 0 && <DifferenceTable differences={differences} />}
      <ResolutionControl label={currentLabel} conflicts={[conflict]} onResolve={onResolve} />
      <Caption>{describeOutcome(conflict, kind === 'formulas' ? dependents : null)}</Caption>
    </Panel>
  );
}
